import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { getCompletionTime, listOpenEntries } from '@/domain/checklist';
import { formatUtcTime } from '@/domain/dates';
import type { TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import type { Tone } from '@/theme/colors';

function describeProgress({ checklist, status }: TripSheet): { subtitle: string; tone: Tone } {
  if (checklist.length === 0) {
    return { subtitle: status === 'Draft' ? 'No checklist yet' : 'No checklist', tone: 'accent' };
  }
  const completedAt = getCompletionTime(checklist);
  if (completedAt !== null) {
    return { subtitle: `Complete at ${formatUtcTime(completedAt)}Z`, tone: 'success' };
  }
  const openCount = listOpenEntries(checklist).length;
  return status === 'Draft'
    ? { subtitle: `${checklist.length - openCount} of ${checklist.length} done`, tone: 'accent' }
    : { subtitle: `Closed with ${openCount} of ${checklist.length} open`, tone: 'warning' };
}

export function TripChecklistRow({ sheet }: { sheet: TripSheet }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="checkbox-outline"
      title="Postflight checklist"
      {...describeProgress(sheet)}
      onPress={() => navigation.navigate('Postflight', { tripId: sheet.id })}
    />
  );
}
