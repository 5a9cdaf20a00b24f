/** Two tags with this in common are one. Going through upper case also makes "ß" equal "SS". */
export const caselessName = (name: string): string =>
  name.toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

export const withoutTag = (tags: readonly string[], name: string): string[] =>
  tags.filter((tag) => caselessName(tag) !== caselessName(name));

/** The same list if it has the tag already. */
export const withTag = (tags: readonly string[], name: string): readonly string[] =>
  withoutTag(tags, name).length < tags.length ? tags : [...tags, name];
