import type { Attributes, Element } from './markup/elements';
import type { Machinery } from './page';
import { clip, detach } from './strings';
import { Label } from './text/label';

const MAX_NOSCRIPT_LENGTH = 1000;
const MAX_REFRESH_LENGTH = 4096;
export const MAX_SOURCES = 100;
const MAX_SOURCE_LENGTH = 300;

export class MachineryCollector {
  readonly noscript = new Label(MAX_NOSCRIPT_LENGTH);
  private refresh: string | null = null;
  private scriptCount = 0;
  private formCount = 0;
  private passwordCount = 0;
  private readonly sources: string[] = [];

  add({ name }: Element, { action, src = action, type }: Attributes): void {
    if (name === 'script') this.scriptCount++;
    if (name === 'form') this.formCount++;
    if (name === 'input' && type?.toLowerCase() === 'password') this.passwordCount++;
    if (src && this.sources.length < MAX_SOURCES) {
      this.sources.push(detach(clip(src, MAX_SOURCE_LENGTH)));
    }
  }

  addMeta({ 'http-equiv': header, content }: Attributes): void {
    if (content === undefined || header?.trim().toLowerCase() !== 'refresh') return;
    // Part of an address would lead somewhere else.
    if (content.length <= MAX_REFRESH_LENGTH) this.refresh ??= detach(content);
  }

  finish(): Machinery {
    const { refresh, scriptCount, formCount, passwordCount, sources } = this;
    const noscriptText = detach(this.noscript.text);
    return { refresh, noscriptText, scriptCount, formCount, passwordCount, sources };
  }
}
