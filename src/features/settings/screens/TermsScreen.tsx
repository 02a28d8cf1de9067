import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { OFFLINE_DAY_LIMIT, TRIAL_DAY_LIMIT, TRIAL_TRIP_LIMIT } from '@/domain/entitlement';
import { STORE } from '@/features/subscription/store-details';
import { type Topic, TopicList } from '../components/TopicList';
import { useOpenUrl } from '../hooks/use-open-url';

const TOPICS: Topic[] = [
  {
    icon: 'hourglass-outline',
    title: 'Free trial',
    text: `${TRIAL_DAY_LIMIT} days from first launch, for up to ${TRIAL_TRIP_LIMIT} trip sheets. Deleted ones count. The trial never turns into a charge.`,
  },
  {
    icon: 'repeat-outline',
    title: 'Subscription and renewal',
    text: `Your ${STORE.accountName} is charged when you confirm, and again each month or year unless you cancel at least 24 hours before the period ends. Cancel or ask for a refund in ${STORE.name}. Deleting the app doesn't cancel.`,
  },
  {
    icon: 'cloud-offline-outline',
    title: 'Offline',
    text: `A subscription works offline for ${OFFLINE_DAY_LIMIT} days after it was last confirmed. Opening the app online confirms it.`,
  },
  {
    icon: 'folder-open-outline',
    title: 'Your records stay yours',
    text: 'Only starting a trip needs a subscription. You can always edit, close, send and back up. We hold no copy, so keep backups.',
  },
  {
    icon: 'construct-outline',
    title: 'Not a maintenance record',
    text: "Tailsheet reports what you enter. It doesn't replace the aircraft's logbooks or decide airworthiness. Check each report before you send it.",
  },
];

const LINKS = [
  { title: STORE.termsLabel, url: STORE.termsUrl },
  { title: 'Manage subscription', url: STORE.subscriptionsUrl },
];

export function TermsScreen(): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Screen title="Terms">
      <Card>
        <TopicList topics={TOPICS} />
      </Card>
      <ListGroup>
        {LINKS.map(({ title, url }) => (
          <ListRow
            key={url}
            role="link"
            title={title}
            endIcon={<Icon name="open-outline" size={18} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
