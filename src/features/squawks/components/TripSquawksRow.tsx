import type { ReactNode } from 'react';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { ListRow } from '@/components/ui/ListRow';
import { findWorstOpenSeverity, summarizeSquawks } from '@/domain/squawk';
import type { TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { useDraftsByParent } from '@/hooks/use-drafts';
import { SEVERITY_TONES } from '../squawk-tones';

export function TripSquawksRow({ sheet }: { sheet: TripSheet }): ReactNode {
  const navigation = useAppNavigation();
  const drafts = useDraftsByParent(sheet.id, 'squawk');
  const severity = findWorstOpenSeverity(sheet.squawks);
  return (
    <ListRow
      icon="construct-outline"
      tone={severity ? SEVERITY_TONES[severity] : 'accent'}
      title="Squawks"
      subtitle={summarizeSquawks(sheet.squawks)}
      trailing={drafts.length > 0 && <UnfinishedChip />}
      onPress={() => navigation.navigate('TripSquawks', { tripId: sheet.id })}
    />
  );
}
