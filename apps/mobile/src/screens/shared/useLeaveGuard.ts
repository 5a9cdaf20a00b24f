import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useAsk } from '../../components/Dialogs';

/** Saves before the screen closes. If that fails, it asks before the edit is lost. */
export function useLeaveGuard(unsaved: boolean, save: () => Promise<boolean>): void {
  const navigation = useNavigation();
  const ask = useAsk();
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Your last edit could not be saved',
      message: 'Cancel to go back to it and see why.',
      confirm: 'Discard it',
      destructive: true,
    };
    if ((await save()) || (await ask(question)) === 'confirm') navigation.dispatch(data.action);
  });
}
