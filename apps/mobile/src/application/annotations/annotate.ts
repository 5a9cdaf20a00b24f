import { newId } from '../../device/hashing';
import type { CountedTag, Tag } from '../../domain/capture/capture';
import type { CitationFields } from '../../domain/citation/fields';
import { type Checked, checkNote, checkTagName } from '../../validation/annotations';
import type { Archive } from '../archive';
import { explainingFullDisk } from '../storage/storageSpace';

export type Annotations = Readonly<{ notes: string; tags: readonly Tag[] }>;

function accepted(checked: Checked): string {
  if (!checked.ok) throw new Error(checked.message);
  return checked.value;
}

const saving = (write: () => Promise<void>): Promise<void> =>
  explainingFullDisk('save this change', write);

export async function loadAnnotations({ store }: Archive, id: string): Promise<Annotations> {
  const [notes, tags] = await Promise.all([
    store.annotations.notes(id),
    store.annotations.tagsOf(id),
  ]);
  return { notes, tags };
}

export const listTags = ({ store }: Archive): Promise<CountedTag[]> => store.annotations.allTags();

export async function saveNotes({ store }: Archive, id: string, typed: string): Promise<void> {
  const text = accepted(checkNote(typed));
  await saving(() => store.annotations.saveNotes(id, text));
}

export async function addTag({ store }: Archive, id: string, typed: string): Promise<void> {
  const name = accepted(checkTagName(typed));
  await saving(() => store.annotations.addTag(id, { id: newId(), name }));
}

export const removeTag = ({ store }: Archive, id: string, tagId: string): Promise<void> =>
  saving(() => store.annotations.removeTag(id, tagId));

/** Renaming to another tag's name merges the two if `acceptMerge` agrees. False if it does not. */
export async function renameTag(
  { store }: Archive,
  tagId: string,
  typed: string,
  acceptMerge: (namesake: Tag) => Promise<boolean>
): Promise<boolean> {
  const name = accepted(checkTagName(typed));
  const namesake = await store.annotations.tagNamed(name);
  const merging = namesake !== null && namesake.id !== tagId;
  if (merging && !(await acceptMerge(namesake))) return false;
  await saving(() => store.annotations.renameTag(tagId, merging ? namesake.name : name));
  return true;
}

export const deleteTag = ({ store }: Archive, tagId: string): Promise<void> =>
  saving(() => store.annotations.deleteTag(tagId));

export const saveCitation = (
  { store }: Archive,
  id: string,
  fields: CitationFields
): Promise<void> => saving(() => store.dossiers.saveCitation(id, fields));
