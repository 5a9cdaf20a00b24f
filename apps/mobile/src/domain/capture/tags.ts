/** Joiners and direction marks, which come with pasted text. The tags that spell a flag are kept. */
const UNSEEN = /(?![\u{e0020}-\u{e007f}])\p{Default_Ignorable_Code_Point}/gu;

/** Two tags with this in common are one. Going through upper case also makes "ß" equal "SS". */
export const caselessName = (name: string): string =>
  name.replace(UNSEEN, '').toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

export const withoutTag = (tags: readonly string[], name: string): string[] =>
  tags.filter((tag) => caselessName(tag) !== caselessName(name));

/** The same list if it has the tag already. */
export const withTag = (tags: readonly string[], name: string): readonly string[] =>
  withoutTag(tags, name).length < tags.length ? tags : [...tags, name];
