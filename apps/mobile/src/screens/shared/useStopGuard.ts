import { useLeaveGuard } from './useLeaveGuard';
import { useAsk } from '../../components/Dialogs';

/** Closing a screen stops its job, which the user may think goes on. So this asks first. */
export function useStopGuard(running: boolean, title: string, message: string): void {
  const ask = useAsk();
  const question = { title, message, confirm: 'Stop', destructive: true };
  useLeaveGuard(
    running,
    async () => true,
    async () => (await ask(question)) === 'confirm'
  );
}
