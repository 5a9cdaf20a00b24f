import { decodeHTMLAttribute } from 'entities/decode';

import type { Element } from './elements';
import { clip } from '../strings';

/** A longer value is cut before its entities are decoded. It is twice the longest href. */
export const MAX_ATTRIBUTE_LENGTH = 16_384;

export type AttributeDraft = Partial<Record<string, string>>;

/** Keeps an attribute as the page wrote it, if it is read and is the first of its name. */
export function keepAttribute(
  attributes: AttributeDraft,
  element: Element,
  writtenName: string,
  writtenValue: string
): void {
  const name = writtenName.toLowerCase();
  if (!element.attributes.has(name) || attributes[name] !== undefined) return;
  let value = writtenValue;
  if (value.length > MAX_ATTRIBUTE_LENGTH) value = clip(value, MAX_ATTRIBUTE_LENGTH);
  // Dropping a NUL, as in text, would turn a broken link into a link to somewhere else.
  if (value.includes('\0')) value = value.split('\0').join('\ufffd');
  attributes[name] = value.includes('&') ? decodeHTMLAttribute(value) : value;
}
