import { useCallback, useEffect, useState } from 'react';

import { type Arrival, watchArrivals } from '../application/capture/arrivals';

export type Arrivals = Readonly<{ next: Arrival | undefined; onOpened(): void }>;

/** Holds links and shares from the app's first moment, since an update can delay the screens. */
export function useArrivals(): Arrivals {
  const [waiting, setWaiting] = useState<readonly Arrival[]>([]);
  useEffect(() => watchArrivals((arrival) => setWaiting((all) => [...all, arrival])), []);
  const onOpened = useCallback(() => setWaiting((all) => all.slice(1)), []);
  return { next: waiting[0], onOpened };
}
