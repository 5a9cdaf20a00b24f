import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** A hidden browser tab, or Android with no activity, refuses. The work goes on regardless. */
const ignoreRefusal = (): void => {};

/** Keeps the screen from locking until the returned function is called. Holds may overlap. */
export function holdScreenAwake(): () => void {
  const tag = `hold-${(holds += 1)}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(ignoreRefusal);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
}
