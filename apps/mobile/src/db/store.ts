import type { SqlConnection } from '../support/sql';
import { Catalogue } from './catalogue/catalogue';
import { namingDamage } from './catalogue/damage';
import { openCatalogue } from './catalogue/openCatalogue';
import { Tags } from './catalogue/tags';
import { ContentStore } from './content/contentStore';
import { Listings } from './search/listings';

export type Connections = Readonly<Record<'catalogue' | 'content', SqlConnection>>;

export type Store = Readonly<{
  catalogue: Catalogue;
  tags: Tags;
  content: ContentStore;
  listings: Listings;
  /** The catalogue was made when this store was opened, and has yet to be filled from the files. */
  isNew: boolean;
}>;

export async function openStore(connections: Connections): Promise<Store> {
  const db = namingDamage(connections.catalogue);
  const isNew = await openCatalogue(db);
  const content = await ContentStore.open(connections.content);
  return {
    catalogue: new Catalogue(db),
    tags: new Tags(db),
    content,
    listings: new Listings(db, content),
    isNew,
  };
}
