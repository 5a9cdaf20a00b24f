import { MARKERS } from './paths';
import type { AppPath, FileStore } from '../support/files';

const UNMIRRORED: AppPath = `${MARKERS}/edits`;
const UNFINISHED = /^([\w-]{21})\.erase$/;

const unfinishedPath = (id: string): AppPath => `${MARKERS}/${id}.erase`;

/** A marker is an empty file, so it needs next to no space and outlives both databases. */
export class Markers {
  constructor(private readonly files: FileStore) {}

  /** The capture is on its way in or out. While this stands, a launch erases all that it has. */
  markUnfinished(id: string): Promise<void> {
    return this.set(unfinishedPath(id));
  }

  markFinished(id: string): Promise<void> {
    return this.files.remove(unfinishedPath(id));
  }

  async unfinishedIds(): Promise<string[]> {
    const names = await this.files.list(MARKERS);
    return names.flatMap((name) => UNFINISHED.exec(name)?.[1] ?? []);
  }

  /** The catalogue may hold an edit that no details file has. */
  markUnmirrored(): Promise<void> {
    return this.set(UNMIRRORED);
  }

  markAllMirrored(): Promise<void> {
    return this.files.remove(UNMIRRORED);
  }

  hasUnmirrored(): Promise<boolean> {
    return this.files.exists(UNMIRRORED);
  }

  private async set(path: AppPath): Promise<void> {
    if (!(await this.files.exists(path))) await (await this.files.create(path)).close();
  }
}
