import type { SqlConnection } from '../support/sql';
import { AnnotationRepository } from './repositories/annotations';
import { CaptureRepository } from './repositories/captures';
import { ContentRepository } from './repositories/content';
import { DossierRepository } from './repositories/dossiers';
import { ListingRepository } from './repositories/listings';

export type Store = Readonly<{
  captures: CaptureRepository;
  listings: ListingRepository;
  content: ContentRepository;
  annotations: AnnotationRepository;
  dossiers: DossierRepository;
}>;

/** The repositories over one migrated connection. `onCommit` hears of every change. */
export function createStore(connection: SqlConnection, onCommit: () => void): Store {
  const db: SqlConnection = {
    query: connection.query,
    transact: (statements, signal) => connection.transact(statements, signal).then(onCommit),
  };
  return {
    captures: new CaptureRepository(db),
    listings: new ListingRepository(db),
    content: new ContentRepository(db),
    annotations: new AnnotationRepository(db),
    dossiers: new DossierRepository(db),
  };
}
