import type { Attributes } from './markup/elements';
import type { Flow } from './text/flow';
import { Label } from './text/label';
import type { Origin } from './text/passage';

const MAX_ANCHOR_LENGTH = 500;

/** An `<a href>` as the page wrote it. `alt` is that of its first picture that has one. */
export type RawLink = Readonly<{ href: string; text: string; alt: string; origin: Origin | null }>;

type OpenLink = Readonly<{ href: string; flow: Flow; label: Label; tableDepth: number }>;

/** Follows the open link. As in a browser, one that is left open runs on to the end of its cell. */
export class Anchors {
  /** In order, with repeats. */
  readonly found: RawLink[] = [];
  tableDepth = 0;
  private current: OpenLink | null = null;
  private alt = '';

  open({ href }: Attributes, flow: Flow): void {
    this.close();
    if (href === undefined) return;
    this.current = {
      href,
      flow,
      label: flow.openLabel(MAX_ANCHOR_LENGTH),
      tableDepth: this.tableDepth,
    };
    flow.writer.isInLink = true;
  }

  addPicture({ alt }: Attributes): void {
    if (!this.current || !alt || this.alt !== '') return;
    const label = new Label(MAX_ANCHOR_LENGTH);
    label.add(alt);
    this.alt = label.text;
  }

  passCellEdge(): void {
    if (this.tableDepth > 0 && this.current?.tableDepth === this.tableDepth) this.close();
  }

  close(): void {
    if (!this.current) return;
    const { href, flow, label } = this.current;
    flow.closeLabel(label);
    flow.writer.isInLink = false;
    this.found.push({ href, text: label.text, alt: this.alt, origin: label.origin });
    this.current = null;
    this.alt = '';
  }
}
