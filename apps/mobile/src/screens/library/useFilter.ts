import { listTags } from '../../application/annotations/annotate';
import { SORT } from '../../application/preferences';
import type { Tag } from '../../domain/capture/capture';
import type { Listing, Sort } from '../../domain/search/listing';
import type { HomeProps } from '../../navigation/routes';
import { LIVE, useRead } from '../shared/reads';
import { usePreference } from '../shared/usePreference';
import { type SearchText, useSearchText } from '../shared/useSearchText';

const DEBOUNCE_MS = 250;

export type Filter = Readonly<{
  listing: Listing;
  search: SearchText;
  /** The tags worth offering. The chosen one comes first, so that it is never out of sight. */
  tags: readonly Tag[];
  sortBy(sort: Sort): void;
  narrow(by: Pick<Listing, 'tagId' | 'state'>): void;
}>;

/** What the Library lists, and in what order. Null until the remembered order has been read. */
export function useFilter({ navigation, route }: HomeProps<'Library'>): Filter | null {
  const { tagId, state, visit } = route.params ?? {};
  const search = useSearchText({ visit, pauseMs: DEBOUNCE_MS });
  const [sort, sortBy] = usePreference<Sort>(SORT);
  const { data: tags = [] } = useRead([LIVE, 'tags'], listTags);
  if (!sort) return null;

  const chosen = tags.find(({ id }) => id === tagId);
  const others = tags.filter((tag) => tag !== chosen && tag.captureCount > 0);
  return {
    listing: { sort, search: search.settled, tagId: chosen?.id, state },
    search,
    tags: chosen ? [chosen, ...others] : others,
    sortBy,
    narrow: (by) => navigation.setParams(by),
  };
}
