import { CREDIT, ELSEWHERE, type Hints } from './article/hints';
import type { Attributes, Element } from './markup/elements';
import type { Clue, ClueAttribute } from './page';
import { clip, detach } from './strings';
import type { Label } from './text/label';
import { blockIndex } from './text/passage';
import type { Setting } from './text/setting';

export const MAX_CLUES = 400;
export const MAX_CLUE_LENGTH = 1000;
const MAX_ATTRIBUTE_LENGTH = 300;
/** Each open clue copies the text inside it, so only so many may nest. */
const MAX_OPEN_CLUES = 8;

const ATTRIBUTES: readonly ClueAttribute[] = [
  'class',
  'id',
  'itemprop',
  'rel',
  'href',
  'datetime',
  'content',
  'title',
];
const PROPERTY = /author|creator|date|headline|name|publisher/i;
const AUTHOR_ADDRESS = /\/(?:authors?|autor(?:en)?|auteurs?|by)\//;

type Found = Readonly<{ clue: Omit<Clue, 'text' | 'block'>; label: Label }>;

export class ClueCollector {
  private readonly found: Found[] = [];
  private openCount = 0;
  private hasHeading = false;

  wants({ name }: Element, { itemprop, rel, href }: Attributes, hints: Hints): boolean {
    // The first heading may be the page's title.
    if (name === 'h1' && !this.hasHeading) return true;
    if (this.found.length >= MAX_CLUES || this.openCount >= MAX_OPEN_CLUES) return false;
    return (
      name === 'h1' ||
      (hints & CREDIT) !== 0 ||
      (itemprop !== undefined && PROPERTY.test(itemprop)) ||
      (rel !== undefined && rel.includes('author')) ||
      (href !== undefined && AUTHOR_ADDRESS.test(href))
    );
  }

  open({ name }: Element, all: Attributes, { style, region }: Setting, label: Label): void {
    const attributes: Partial<Record<ClueAttribute, string>> = {};
    for (const key of ATTRIBUTES) {
      const value = all[key];
      if (value !== undefined) attributes[key] = detach(clip(value, MAX_ATTRIBUTE_LENGTH));
    }
    const isAside = (region.allHints & ELSEWHERE) !== 0;
    this.found.push({
      clue: { element: name, attributes, hidden: style.isHidden, isAside },
      label,
    });
    this.hasHeading ||= name === 'h1';
    this.openCount++;
  }

  close(): void {
    this.openCount--;
  }

  finish(blockCount: number): Clue[] {
    return this.found.map(({ clue, label }) => ({
      ...clue,
      text: detach(label.text),
      block: (label.origin && blockIndex(label.origin)) ?? blockCount,
    }));
  }
}
