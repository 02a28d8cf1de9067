import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CrashEntry } from '@/domain/crash-entry';
import { readCrashLog } from '@/operations/crash-log';
import { useServices } from '@/providers/app-context';

/** The log is a file, which no commit invalidates, so it is not cached between visits. */
export function useCrashLog(): UseQueryResult<CrashEntry[]> {
  const services = useServices();
  return useQuery({ queryKey: ['crashLog'], queryFn: () => readCrashLog(services), gcTime: 0 });
}
