import './nativeViews';

import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { phone } from './phone/state';
import { documentsPath, filesUnder } from './testPhone';

configure({ asyncUtilTimeout: 15_000 });

// Real sockets and files update the screens at their own pace, so tests wait for what the user
// would see instead of batching updates with `act`. Any warning from React fails the test.
let warnings;
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  warnings = jest.spyOn(console, 'error').mockClear();
});
afterEach(() => expect(warnings).not.toHaveBeenCalled());

export const find = (testID) => screen.findByTestId(testID);
export const see = (text) => screen.findByText(text);
export const eventually = waitFor;
export const shows = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));
export const count = (testID, expected) =>
  waitFor(() => expect(screen.queryAllByTestId(testID)).toHaveLength(expected));

export async function tap(...testIDs) {
  for (const testID of testIDs) {
    await waitFor(() => expect(screen.getAllByTestId(testID)[0]).toBeEnabled());
    await fireEvent.press(screen.getAllByTestId(testID)[0]);
  }
}

export async function press(label) {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  await fireEvent.press(screen.getByLabelText(label));
}

/** Presses what is under the finger twice. No timer fires between, however slow the machine. */
export async function doubleTap(underFinger) {
  await waitFor(() => expect(underFinger()).toBeEnabled());
  const [ended, startTimer] = [Promise.withResolvers(), setTimeout];
  const timers = jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((fire, ms) => startTimer(() => ended.promise.then(fire), ms));
  try {
    await fireEvent.press(underFinger());
    await fireEvent.press(underFinger());
  } finally {
    timers.mockRestore();
    ended.resolve();
  }
}

export const type = async (testID, text) => fireEvent.changeText(await find(testID), text);

/** Starts the whole app on the test phone, as a launch would. */
export async function launch(firstSeen = 'new-capture') {
  await render(<App />);
  if (firstSeen) await find(firstSeen);
}

export async function relaunch() {
  await screen.unmount();
  await launch();
}

export async function submit(url) {
  await tap('new-capture');
  await type('url-input', url);
  await tap('capture-submit');
}

/** Captures a page from the Library, and stays on its Detail screen. */
export async function captureOnScreen(url) {
  await submit(url);
  await shows('detail-fingerprint', /^[0-9a-f]{64}$/);
}

export async function annotate(notes, ...tags) {
  await tap('tab-notes');
  await type('notes-input', notes);
  await see('Saved');
  for (const tag of tags) {
    await type('tag-input', tag);
    await tap('tag-add');
    await screen.findByLabelText(`Remove tag ${tag}`);
  }
}

export const pageFiles = () => filesUnder(documentsPath('captures'));

/** Taps, and gives the files in the share sheet that then opens, by name. */
export async function share(...testIDs) {
  const earlier = phone.shareSheets.length;
  await tap(...testIDs);
  await waitFor(() => expect(phone.shareSheets).toHaveLength(earlier + 1));
  return Object.fromEntries(phone.shareSheets.at(-1).map((p) => [basename(p), readFileSync(p)]));
}
