import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DataProvider } from '@/providers/DataProvider';
import { openTestContext } from '../../test/test-services';
import { usePagedQuery } from './use-paged-query';

it('loads a page that is requested during a refetch', async () => {
  const context = await openTestContext();
  let readDelay = Promise.resolve();
  let finishRead!: () => void;
  async function readPage(_reader: unknown, cursor: number | null) {
    await readDelay;
    return cursor === null ? { items: ['a'], nextCursor: 1 } : { items: ['b'], nextCursor: null };
  }
  const { result } = renderHook(() => usePagedQuery(['letters'], readPage), {
    wrapper: ({ children }) => <DataProvider context={context}>{children}</DataProvider>,
  });
  await waitFor(() => expect(result.current.items).toEqual(['a']));
  readDelay = new Promise((resolve) => (finishRead = resolve));
  await act(async () => {
    result.current.refetch();
    await new Promise((resolve) => setTimeout(resolve, 10));
  });

  result.current.loadNextPage();
  finishRead();

  await waitFor(() => expect(result.current.items).toEqual(['a', 'b']), { timeout: 3000 });
});
