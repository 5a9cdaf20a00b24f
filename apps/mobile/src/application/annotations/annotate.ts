import type { CountedTag, Tag } from '../../domain/capture/capture';
import type { Details } from '../../domain/capture/details';
import { withoutTag, withTag } from '../../domain/capture/tags';
import type { CitationFields } from '../../domain/citation/fields';
import { accepted, checkNote, checkTagName } from '../../validation/annotations';
import type { Archive } from '../archive';
import { commitEdits, type EditControls, editDetails, publishEdits } from '../storage/editDetails';
import { explainingFullDisk } from '../storage/storageSpace';

export type Annotations = Readonly<{ notes: string; tags: readonly Tag[] }>;

const retagged = (details: Details, tags: readonly string[]): Details =>
  tags === details.tags ? details : { ...details, tags };

export function loadAnnotations(archive: Archive, id: string): Promise<Annotations> {
  return archive.withStore(async ({ catalogue, tags }) => {
    const [entry] = await catalogue.load([id]);
    return { notes: entry?.details.notes ?? '', tags: await tags.of(id) };
  });
}

export const listTags = (archive: Archive): Promise<CountedTag[]> =>
  archive.withStore(({ tags }) => tags.all());

export async function saveNotes(archive: Archive, id: string, typed: string): Promise<void> {
  const notes = accepted(checkNote(typed));
  await editDetails(archive, [id], (details) => ({ ...details, notes }));
}

export async function addTag(
  archive: Archive,
  ids: readonly string[],
  typed: string,
  controls?: EditControls
): Promise<void> {
  const name = accepted(checkTagName(typed));
  const edit = (details: Details): Details => retagged(details, withTag(details.tags, name));
  await editDetails(archive, ids, edit, controls);
}

export const removeTag = (archive: Archive, id: string, name: string): Promise<void> =>
  editDetails(archive, [id], (details) => retagged(details, withoutTag(details.tags, name)));

/** Gives every capture with a tag another in its place, or none, all in one commit. */
async function replaceTag(
  archive: Archive,
  tagId: string,
  name: string | null,
  controls?: EditControls
): Promise<void> {
  await archive.exclusively(async () => {
    const tag = await archive.withStore(({ tags }) => tags.get(tagId));
    if (!tag) return;
    const ids = await archive.withStore(({ tags }) => tags.captureIds(tagId));
    function edit(details: Details): Details {
      const others = withoutTag(details.tags, tag?.name ?? '');
      return retagged(details, name === null ? others : withTag(others, name));
    }
    await explainingFullDisk('save this change', () =>
      commitEdits(archive, ids, edit, controls, ({ tags }, writes) =>
        tags.replace(tagId, name, writes)
      )
    );
  });
  await publishEdits(archive);
}

/**
 * Renaming to another tag's name merges the two if `acceptMerge` agrees. Gives the tag that is left,
 * or null if it does not agree.
 */
export async function renameTag(
  archive: Archive,
  tagId: string,
  typed: string,
  acceptMerge: (namesake: Tag) => Promise<boolean>,
  controls?: EditControls
): Promise<Tag | null> {
  const name = accepted(checkTagName(typed));
  const namesake = await archive.withStore(({ tags }) => tags.named(name));
  const merging = namesake !== null && namesake.id !== tagId;
  if (merging && !(await acceptMerge(namesake))) return null;
  const survivor = merging ? namesake : { id: tagId, name };
  await replaceTag(archive, tagId, survivor.name, controls);
  return survivor;
}

export const deleteTag = (
  archive: Archive,
  tagId: string,
  controls?: EditControls
): Promise<void> => replaceTag(archive, tagId, null, controls);

export const saveCitation = (
  archive: Archive,
  id: string,
  citation: CitationFields | null
): Promise<void> => editDetails(archive, [id], (details) => ({ ...details, citation }));
