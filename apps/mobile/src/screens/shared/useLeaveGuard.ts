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
 * Saves before the screen closes. If the save fails, it asks before the edit is lost. A screen has
 * one guard, since each would close it, so `mayLeave` puts any further question.
 */
export function useLeaveGuard(
  unsaved: boolean,
  save: () => Promise<boolean>,
  mayLeave = async (): Promise<boolean> => true
): void {
  const navigation = useNavigation();
  const ask = useAsk();
  const leaving = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current) return;
    leaving.current = true;
    const settled = (await save()) || (await ask(DISCARD)) === 'confirm';
    if (settled && (await mayLeave())) navigation.dispatch(data.action);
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
