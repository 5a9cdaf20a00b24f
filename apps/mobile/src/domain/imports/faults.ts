import { oneLine } from '../../support/whitespace';
import { clip } from '../extraction/strings';

const LONGEST_NAME = 200;

/** What is wrong in a bag, as a sentence for each file. Only a file's first fault is kept. */
export class Faults {
  private readonly byPath = new Map<string, string>();

  /** `problem` follows the file's name, as in "is missing". */
  add(path: string, problem: string): void {
    if (this.has(path)) return;
    this.byPath.set(path, `${oneLine(clip(path, LONGEST_NAME))} ${problem}.`);
  }

  has(path: string): boolean {
    return this.byPath.has(path);
  }

  list(): string[] {
    return [...this.byPath.values()];
  }
}
