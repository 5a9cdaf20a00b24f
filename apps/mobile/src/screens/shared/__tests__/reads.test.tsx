import { useIsFocused } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import {
  createReadCache,
  LIVE,
  LIVE_BUT_FOR_EDITS,
  refreshLiveReads,
  usePagedRead,
  useRead,
} from '../reads';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock('../archiveContext', () => ({ useArchive: () => ({}) }));

test('a covered list that reaches its end shows a change and the next page when back in view', async () => {
  const cache = createReadCache();
  let stored = ['old', 'second'];
  const read = async (_, index = 0) => ({ rows: [stored[index]], next: index ? undefined : 1 });
  const { result, rerender } = await renderHook(() => usePagedRead([LIVE], read), {
    wrapper: (props) => <QueryClientProvider client={cache} {...props} />,
  });
  await waitFor(() => expect(result.current.rows).toEqual(['old']));

  useIsFocused.mockReturnValue(false);
  await rerender();
  stored = ['new', 'second'];
  await act(() => refreshLiveReads(cache));
  await act(async () => result.current.loadMore());
  await waitFor(() => expect(cache.isFetching()).toBe(0));

  useIsFocused.mockReturnValue(true);
  await rerender();
  await waitFor(() => expect(result.current.rows).toEqual(['new', 'second']));
});

/** A read on the screen, each run of which ends when the test says so. */
async function slowRead(when) {
  const cache = createReadCache();
  const runs = [];
  const read = () => new Promise((end) => runs.push(end));
  const { result } = await renderHook(() => useRead([when], read).data, {
    wrapper: (props) => <QueryClientProvider client={cache} {...props} />,
  });
  const change = (kind) => act(async () => void refreshLiveReads(cache, kind));
  const end = (run, answer) => act(async () => runs[run](answer));
  return { result, runs, change, end };
}

test('a stream of new captures lets a slow read end, and then has it made once more', async () => {
  const { result, runs, change, end } = await slowRead(LIVE);
  for (let capture = 0; capture < 5; capture++) await change();
  await end(0, 'before');
  expect(result.current).toBe('before');
  await end(1, 'after');
  expect([result.current, runs.length]).toEqual(['after', 2]);
});

test('an edit never lets the answer from before it show', async () => {
  const { result, change, end } = await slowRead(LIVE);
  await change({ isEdit: true });
  await end(0, 'before');
  expect(result.current).toBeUndefined();
  await end(1, 'after');
  expect(result.current).toBe('after');
});

test('a read that no edit can change is made again only for other changes', async () => {
  const { runs, change, end } = await slowRead(LIVE_BUT_FOR_EDITS);
  await end(0, 'links');
  await change({ isEdit: true });
  expect(runs).toHaveLength(1);
  await change();
  expect(runs).toHaveLength(2);
});
