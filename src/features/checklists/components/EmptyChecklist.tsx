import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/features/routes';
import { useServices } from '@/providers/app-context';
import { useChecklistSources } from '../hooks/use-checklist-sources';

type Props = { aircraftId: string; registration: string };

export function EmptyChecklist({ aircraftId, registration }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const sources = useChecklistSources(aircraftId, []);
  return (
    <EmptyState
      icon="checkbox-outline"
      title="No checklist yet"
      message={`Set up the postflight items for ${registration} once, and every trip gets them.`}
    >
      {sources.map(({ key, label, onPress }, index) => (
        <Button
          key={key}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={onPress}
        />
      ))}
      <Button
        label="Write your own"
        variant="text"
        onPress={() =>
          navigation.navigate('ChecklistItemEditor', { aircraftId, itemId: createId() })
        }
      />
    </EmptyState>
  );
}
