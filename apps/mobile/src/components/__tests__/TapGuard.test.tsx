import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Dialog } from '../Dialog';
import { Progress } from '../Progress';
import { TapGuard } from '../TapGuard';
import { Tappable } from '../Tappable';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function Removables() {
  const [names, setNames] = useState(['a', 'b', 'c']);
  return (
    <TapGuard layoutKey={names.length}>
      {names.map((name) => (
        <Tappable key={name} onPress={() => setNames(names.filter((each) => each !== name))} />
      ))}
    </TapGuard>
  );
}

test('a double tap removes one, and a later tap removes the next', async () => {
  const tapFirst = () => fireEvent.press(screen.getAllByRole('button')[0]);
  await render(<Removables />);
  await wait(1000);
  await tapFirst();
  await wait(300);
  await tapFirst();
  expect(screen.getAllByRole('button')).toHaveLength(2);
  await wait(300);
  await tapFirst();
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('a Cancel that appears under the finger ignores the rest of a double tap', async () => {
  const onCancel = jest.fn();
  await render(<Progress label="Working" onCancel={onCancel} cancelTestID="cancel" />);
  await wait(300);
  await fireEvent.press(screen.getByTestId('cancel'));
  expect(onCancel).not.toHaveBeenCalled();
  await wait(300);
  await fireEvent.press(screen.getByTestId('cancel'));
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the double tap that raises a question does not agree to it', async () => {
  const onAnswer = jest.fn();
  const question = { title: 'Discard?', confirm: 'Discard', alternative: 'Keep' };
  await render(<Dialog question={question} onAnswer={onAnswer} />);
  await wait(300);
  for (const label of ['Discard', 'Keep']) await fireEvent.press(screen.getByLabelText(label));
  expect(onAnswer).not.toHaveBeenCalled();
  await wait(300);
  await fireEvent.press(screen.getByLabelText('Discard'));
  expect(onAnswer.mock.calls).toEqual([['confirm']]);
});
