import { createContext, useContext } from 'react';

import type { Archive } from '../../application/archive';

export const ArchiveContext = createContext<Archive | null>(null);

export function useArchive(): Archive {
  const archive = useContext(ArchiveContext);
  if (!archive) throw new Error('useArchive needs <ArchiveGate> above it.');
  return archive;
}
