import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatUtcDateTime } from '@/domain/dates';
import type { ShareChannel, ShareEvent, ShareFormat } from '@/domain/share-event';

const FORMAT_LABELS: Record<ShareFormat, string> = {
  PDF: 'PDF',
  Sheet: 'Spreadsheet',
  Trend: 'Trend data',
};

const CHANNELS: Record<ShareChannel, { label: string; icon: IconName }> = {
  Email: { label: 'by e-mail', icon: 'mail-outline' },
  Text: { label: 'by text', icon: 'chatbubble-outline' },
  Share: { label: 'shared', icon: 'share-outline' },
};

export function SendHistory({ events }: { events: ShareEvent[] }): ReactNode {
  return (
    <>
      <SectionHeader title="Send history" />
      <ListGroup>
        {events.length === 0 && (
          <ListRow
            icon="paper-plane-outline"
            tone="muted"
            title="Not sent yet"
            subtitle="Each report that you send is listed here."
          />
        )}
        {events.map(({ id, format, channel, sentAt }) => (
          <ListRow
            key={id}
            icon={CHANNELS[channel].icon}
            tone="success"
            title={`${FORMAT_LABELS[format]} ${CHANNELS[channel].label}`}
            subtitle={formatUtcDateTime(sentAt)}
          />
        ))}
      </ListGroup>
    </>
  );
}
