import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listReplacedDataSets, type ReplacedDataSet } from '@/database/data-set-catalog';
import { useAppContext } from '@/providers/app-context';

/** A catalog commit does not refresh this query, so a caller that deletes a set refetches it. */
export function useReplacedDataSets(): UseQueryResult<ReplacedDataSet[]> {
  const { catalog } = useAppContext();
  return useQuery({
    queryKey: ['replacedDataSets'],
    queryFn: () => catalog.read(listReplacedDataSets),
  });
}
