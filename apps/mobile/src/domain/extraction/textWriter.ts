import { collapseWhitespace } from '../../support/whitespace';

export type TextWriter = Readonly<{
  /** Returns what was added, so that a heading or link can keep its own copy. */
  write: (text: string) => string;
  space: () => void;
  breakLine: () => void;
}>;

/** Builds readable text. A gap is written only once there is text on both sides of it. */
export function createTextWriter(takeText: (text: string) => void): TextWriter {
  let started = false;
  let gap = '';

  return {
    write(text) {
      const words = text.trim();
      if (words === '') {
        if (gap === '' && text !== '') gap = ' ';
        return '';
      }
      const padded = words.length !== text.length;
      if (padded && gap === '' && text[0] !== words[0]) gap = ' ';
      const added = started ? gap + collapseWhitespace(words) : collapseWhitespace(words);
      takeText(added);
      started = true;
      gap = padded && text[text.length - 1] !== words[words.length - 1] ? ' ' : '';
      return added;
    },
    space() {
      if (gap === '') gap = ' ';
    },
    breakLine() {
      gap = '\n';
    },
  };
}
