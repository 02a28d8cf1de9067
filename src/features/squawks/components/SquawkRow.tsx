import type { ReactNode } from 'react';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, getUtcDate } from '@/domain/dates';
import { formatSquawkPreview, type Squawk } from '@/domain/squawk';
import { getSquawkTone } from '../squawk-tones';

type Props = { squawk: Squawk; isUnfinished?: boolean; onPress(): void };

export function SquawkRow({ squawk, isUnfinished, onPress }: Props): ReactNode {
  const isOpen = squawk.status === 'Open';
  const tone = getSquawkTone(squawk);
  return (
    <ListRow
      icon={isOpen ? 'construct-outline' : 'checkmark'}
      tone={tone}
      title={squawk.system}
      subtitle={
        <>
          <AppText variant="captionStrong" color={tone}>
            {isOpen ? squawk.severity : 'Closed'}
          </AppText>
          {` · Raised ${formatDate(getUtcDate(squawk.createdAt))}\n`}
          {formatSquawkPreview(squawk)}
        </>
      }
      trailing={isUnfinished && <UnfinishedChip />}
      onPress={onPress}
    />
  );
}
