import { useIsFocused } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createReadCache, LIVE, refreshLiveReads, usePagedRead } from '../reads';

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
