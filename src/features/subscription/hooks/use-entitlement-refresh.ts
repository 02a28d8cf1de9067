import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { refreshEntitlement } from '@/operations/subscription';
import { useAppContext } from '@/providers/app-context';
import { ACCESS_QUERY_KEY } from './use-access';

/** Checks the subscription whenever the calling screen is shown; outside a screen, on mount. */
export function useStatusCheck(): void {
  const context = useAppContext();
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (isFocused) void refreshEntitlement(context);
  }, [context, isFocused]);
}

/** Checks the subscription at launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const context = useAppContext();
  const queryClient = useQueryClient();
  useStatusCheck();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      // Trial days may have passed, also when the store is unreachable and nothing is written.
      void queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY });
      void refreshEntitlement(context);
    });
    return () => subscription.remove();
  }, [context, queryClient]);
}
