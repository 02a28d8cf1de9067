import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/features/routes';

export function DeletedTripState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="trash-outline"
      tone="muted"
      title="Trip deleted"
      message="Its expenses are under Unassigned."
    >
      <Button label="Back to trips" variant="secondary" onPress={() => navigation.popToTop()} />
    </EmptyState>
  );
}
