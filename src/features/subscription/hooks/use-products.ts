import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PlanProduct } from '@/domain/entitlement';
import { useServices } from '@/providers/app-context';

/** Not kept between visits, since prices follow the store account's country. */
export function useProducts(): UseQueryResult<PlanProduct[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0 });
}
