import { readPreference, writePreference } from '../device/preferences';
import { SORTS } from '../domain/search/listing';

export type Preference<Value> = Readonly<{
  key: string;
  choices: readonly Value[];
  initial: Value;
}>;

export const SORT = { key: 'sort', choices: SORTS, initial: 'newest' } as const;
export const CITATION_STYLE = {
  key: 'citationStyle',
  choices: ['apa', 'mla', 'chicago'],
  initial: 'apa',
} as const;
export const TEXT_SIZE = { key: 'textSize', choices: [13, 15, 17, 20, 24, 28], initial: 17 };

export async function loadPreference<Value>(preference: Preference<Value>): Promise<Value> {
  const stored = await readPreference(preference.key).catch(() => null);
  return preference.choices.find((choice) => String(choice) === stored) ?? preference.initial;
}

/** A choice that cannot be stored still holds until the app closes. */
export function savePreference<Value>(preference: Preference<Value>, value: Value): Promise<void> {
  return writePreference(preference.key, String(value)).catch(() => undefined);
}
