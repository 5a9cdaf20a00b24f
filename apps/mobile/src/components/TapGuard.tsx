import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than it takes to see a change and aim again. */
const DOUBLE_TAP_MS = 450;

export const IgnoresTaps = createContext(false);

type Props = Readonly<{
  /** Changes whenever the controls move, as the length of their list does. */
  layoutKey?: string | number | boolean;
  children: ReactNode;
}>;

/**
 * Disables the controls inside it for a moment after they appear or move, without dimming them, so
 * that the second half of a double tap cannot hit one that has just come under the finger.
 */
export function TapGuard({ layoutKey, children }: Props): ReactElement {
  const [guard, setGuard] = useState({ layoutKey, active: true });
  if (guard.layoutKey !== layoutKey) setGuard({ layoutKey, active: true });
  useEffect(() => {
    if (!guard.active) return undefined;
    const timer = setTimeout(() => setGuard({ ...guard, active: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [guard]);
  return <IgnoresTaps value={guard.active}>{children}</IgnoresTaps>;
}
