import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/LoadState';
import { MetricRow } from '@/components/ui/MetricRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatDate, getLocalDate } from '@/domain/dates';
import { type Access, TRIAL_TRIP_LIMIT } from '@/domain/entitlement';
import { useAppNavigation } from '@/features/routes';
import { useOpenUrl } from '@/features/settings/hooks/use-open-url';
import { useAccess } from '../hooks/use-access';
import { useStatusCheck } from '../hooks/use-entitlement-refresh';
import { useStoreRequests } from '../hooks/use-store-requests';
import { STORE } from '../store-details';
import { BLOCK_TEXTS, PLAN_NAMES } from '../subscription-text';
import { StoreNoticeBanner } from './StoreNoticeBanner';

function StatusCard({ access }: { access: Access }): ReactNode {
  const navigation = useAppNavigation();

  function openPaywall(): void {
    navigation.navigate('Paywall', { origin: 'settings' });
  }

  if (access.kind === 'subscribed') {
    const { plan, paidUntil } = access;
    return (
      <Card
        isTinted
        title={plan ? `${PLAN_NAMES[plan]} plan` : 'Subscription'}
        accessory={<Chip label="Active" tone="success" />}
      >
        <AppText color="muted">
          {paidUntil === null
            ? `Unlimited trip sheets.\nBilled through ${STORE.name}.`
            : `Unlimited trip sheets.\nPaid through ${formatDate(getLocalDate(paidUntil))}.`}
        </AppText>
      </Card>
    );
  }

  if (access.kind === 'trial') {
    const usedTripCount = TRIAL_TRIP_LIMIT - access.remainingTripCount;
    return (
      <Card isTinted title="Free trial">
        <MetricRow
          metrics={[
            { label: 'Days left', value: String(access.remainingDayCount) },
            { label: 'Trips used', value: `${usedTripCount} of ${TRIAL_TRIP_LIMIT}` },
          ]}
        />
        <Button label="Subscribe" onPress={openPaywall} />
      </Card>
    );
  }

  const { title, message } = BLOCK_TEXTS[access.reason];
  const isUnconfirmed = access.reason === 'subscriptionUnconfirmed';
  return (
    <Card isTinted title={title}>
      <AppText color="muted">{message}</AppText>
      <Button label={isUnconfirmed ? 'Check subscription' : 'Subscribe'} onPress={openPaywall} />
    </Card>
  );
}

/** The trial or subscription status in Settings, with the store's actions. */
export function SubscriptionSection(): ReactNode {
  const accessQuery = useAccess();
  const { restore, runningRequest, notice } = useStoreRequests();
  const openUrl = useOpenUrl();
  useStatusCheck();
  return (
    <>
      <SectionHeader title="Subscription" />
      {accessQuery.data ? (
        <StatusCard access={accessQuery.data} />
      ) : (
        <LoadState query={accessQuery} />
      )}
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          title={runningRequest ? 'Restoring…' : 'Restore purchases'}
          aria-busy={runningRequest !== null}
          hasChevron={false}
          onPress={restore}
        />
        <ListRow
          icon="card-outline"
          title="Manage subscription"
          subtitle={`Opens ${STORE.name}`}
          onPress={() => openUrl(STORE.subscriptionsUrl)}
        />
      </ListGroup>
      <StoreNoticeBanner notice={notice} />
    </>
  );
}
