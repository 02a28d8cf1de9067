import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { markItemOpen, markItemsDone } from '@/database/checklists';
import type { ChecklistEntry } from '@/domain/checklist';
import { formatUtcTime } from '@/domain/dates';
import type { Trip } from '@/domain/trip';
import { useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';

const ICON_SIZE = 28;

/** A toggle on a Draft, and the recorded result on a closed trip. */
export function PostflightRow({ entry, trip }: { entry: ChecklistEntry; trip: Trip }): ReactNode {
  const database = useDatabase();
  const timeText = entry.doneAt === null ? null : `${formatUtcTime(entry.doneAt)}Z`;
  const isDone = timeText !== null;
  const isDraft = trip.status === 'Draft';

  const toggleItem = useAction(
    () =>
      database.write((transaction) =>
        isDone
          ? markItemOpen(transaction, trip.id, entry.id)
          : markItemsDone(transaction, trip.id, [entry.id]),
      ),
    "Couldn't save that item.",
  );

  const openIcon = isDraft ? (
    <Icon name="ellipse-outline" color="muted" size={ICON_SIZE} />
  ) : (
    <Icon name="alert-circle-outline" color="warning" size={ICON_SIZE} />
  );
  return (
    <ListRow
      role="checkbox"
      aria-label={entry.text}
      aria-checked={isDone}
      accessibilityHint={isDone ? `Done at ${timeText}` : undefined}
      title={entry.text}
      leading={
        isDone ? <Icon name="checkmark-circle" color="success" size={ICON_SIZE} /> : openIcon
      }
      trailing={
        (isDone || !isDraft) && (
          <AppText variant="captionStrong" color={isDone ? 'muted' : 'warning'} isTabular>
            {timeText ?? 'Open'}
          </AppText>
        )
      }
      hasChevron={false}
      onPress={isDraft ? toggleItem.run : undefined}
    />
  );
}
