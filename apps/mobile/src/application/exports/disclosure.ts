import type { ExportKind } from './exportCapture';
import type { Annotations } from '../annotations/annotate';
import type { Preference } from '../preferences';

/** The switch in a capture's menu. The record holds notes and tags unless it is turned off. */
export const INCLUDE_ANNOTATIONS: Preference<boolean> = {
  key: 'includeAnnotations',
  choices: [true, false],
  initial: true,
};

/** Whether there is anything private that the menu must speak of. A note may not be saved yet. */
export function hasAnnotations(stored: Annotations | undefined, typedNote: string): boolean {
  return typedNote !== '' || Boolean(stored?.notes || stored?.tags.length);
}

/**
 * Notes and tags go out only where the menu said that they would. It says nothing of the record
 * that stands in for a missing page in Export HTML, so that one never holds them.
 */
export function disclosesAnnotations(
  kind: ExportKind,
  menu: Readonly<{ showedSwitch: boolean; switchedOn: boolean }>
): boolean {
  return kind !== 'html' && menu.showedSwitch && menu.switchedOn;
}
