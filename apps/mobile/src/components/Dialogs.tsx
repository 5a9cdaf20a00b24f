import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { type Answer, Dialog, type Question } from './Dialog';
import { layout } from '../theme/metrics';

type Ask = (question: Question) => Promise<Answer>;
type Waiting = Readonly<{ question: Question; resolve: (answer: Answer) => void }>;

const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  const ask = useContext(AskContext);
  if (!ask) throw new Error('useAsk needs <Dialogs> above it.');
  return ask;
}

/**
 * Shows questions one at a time, over its children. They are views rather than native modals,
 * since iOS cannot present a share sheet while a modal is closing.
 */
export function Dialogs({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const [waiting, setWaiting] = useState<readonly Waiting[]>([]);
  const [current] = waiting;

  const ask = useCallback<Ask>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setWaiting((list) => [...list, { question, resolve }]));
  }, []);

  const answer = useCallback(
    (given: Answer) => {
      setWaiting((list) => list.filter((entry) => entry !== current));
      current?.resolve(given);
    },
    [current]
  );

  useEffect(() => {
    if (!current || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      answer('cancel');
      return true;
    });
    return () => subscription.remove();
  }, [current, answer]);

  useEffect(() => {
    if (!current || Platform.OS !== 'web') return undefined;
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && answer('cancel'));
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [current, answer]);

  // `inert` keeps a browser's Tab key out of the screen behind.
  const behind = { 'aria-hidden': Boolean(current), inert: Boolean(current) };
  return (
    <AskContext value={ask}>
      <View collapsable={false} style={layout.fill} {...behind}>
        {children}
      </View>
      {current && <Dialog question={current.question} onAnswer={answer} />}
    </AskContext>
  );
}
