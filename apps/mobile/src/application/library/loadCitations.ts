import { loadRecord } from './loadRecords';
import { shortCaution } from '../../domain/capture/cautions';
import { type CslItem, toCslItem } from '../../domain/citation/cslItem';
import { batches } from '../../support/batches';
import { createPause } from '../../support/pacing';
import type { Archive, Controls } from '../archive';
import { ensureContent } from '../storage/deriveContent';

export type Citations = Readonly<{
  items: readonly CslItem[];
  /** By capture id, for those that may not be the page that the user meant to cite. */
  cautions: ReadonlyMap<string, string>;
}>;

const AT_ONCE = 100;

/** For a list of references, which gives no hash. It opens no receipt, and so is quick for thousands. */
export async function loadCitations(
  archive: Archive,
  ids: readonly string[],
  { signal, onProgress }: Partial<Controls>
): Promise<Citations> {
  const pause = createPause(signal);
  const items: CslItem[] = [];
  const cautions = new Map<string, string>();
  for (const [batch, done] of batches(ids, AT_ONCE)) {
    if (ids.length > AT_ONCE) onProgress?.({ done, total: ids.length });
    for (const id of batch.filter((each) => archive.unread.has(each))) {
      await ensureContent(archive, id);
      await pause();
    }
    const [entries, prefilled] = await archive.withStore(({ catalogue, content }) =>
      Promise.all([catalogue.load(batch), content.citations(batch)])
    );
    for (const { details } of entries) {
      const { id } = details;
      // The content store may have been emptied after damage, and then the page is read again.
      const fields =
        details.citation ?? prefilled.get(id) ?? (await loadRecord(archive, id)).citation;
      items.push(toCslItem(fields, details));
      const caution = shortCaution(details);
      if (caution) cautions.set(id, caution);
    }
    await pause();
  }
  return { items, cautions };
}
