import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';
import { getSquawkTone } from '../squawk-tones';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, getUtcDate } from '@/domain/dates';
import type { Squawk } from '@/domain/squawk';
import { joinDetails } from '@/domain/text';

/** The row opens the editor, which shows the whole description. */
const PREVIEW_OPTIONS = { length: 120, separator: ' ', omission: '…' };

type Props = { squawk: Squawk; isUnfinished?: boolean; onPress(): void };

export function SquawkRow({ squawk, isUnfinished, onPress }: Props): ReactNode {
  const isOpen = squawk.status === 'Open';
  const tone = getSquawkTone(squawk);
  const severityChip = isOpen && <Chip label={squawk.severity} tone={tone} />;
  return (
    <ListRow
      icon={isOpen ? 'construct-outline' : 'checkmark'}
      tone={tone}
      title={squawk.system}
      subtitle={joinDetails(
        formatDate(getUtcDate(squawk.createdAt)),
        truncate(squawk.description, PREVIEW_OPTIONS),
      )}
      trailing={isUnfinished ? <UnfinishedChip /> : severityChip}
      onPress={onPress}
    />
  );
}
