import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useAsk } from '../../components/Dialogs';

const DISCARD = {
  title: 'Your last edit could not be saved',
  message: 'Cancel to go back to it and see why.',
  confirm: 'Discard it',
  destructive: true,
};

/**
 * Saves before the screen closes. If a save fails, it asks before the edit is lost. A screen has
 * one guard, since each would close it.
 */
export function useLeaveGuard(unsaved: boolean, ...saves: (() => Promise<boolean>)[]): void {
  const navigation = useNavigation();
  const ask = useAsk();
  const leaving = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current) return;
    leaving.current = true;
    const saved = await Promise.all(saves.map((save) => save()));
    if (saved.every(Boolean) || (await ask(DISCARD)) === 'confirm')
      navigation.dispatch(data.action);
    leaving.current = false;
  });

  // A browser does not wait for a save, but it can ask before the page closes.
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [unsaved]);
}
