import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import type { Plan } from '@/domain/entitlement';
import { refreshEntitlement } from '@/operations/subscription';
import { useAppContext } from '@/providers/app-context';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { useProducts } from '../hooks/use-products';
import { useStoreRequests } from '../hooks/use-store-requests';
import { STORE } from '../store-details';
import { PLAN_PERIODS } from '../subscription-text';
import { PlanOptions } from './PlanOptions';
import { StoreNoticeBanner } from './StoreNoticeBanner';

function PricesLoading(): ReactNode {
  return (
    <Card style={styles.placeholder}>
      <ActivityIndicator aria-hidden color={useColors().muted} />
      <AppText color="muted">Loading prices…</AppText>
    </Card>
  );
}

function StoreUnreachable(): ReactNode {
  return (
    <Card style={styles.placeholder}>
      <IconTile icon="cloud-offline-outline" tone="warning" />
      <View role="alert">
        <AppText variant="bodyStrong" align="center">
          {`Can't reach ${STORE.name}`}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          Your existing trips still work offline.
        </AppText>
      </View>
    </Card>
  );
}

/** The plans at the store's prices, with Subscribe, Restore and the renewal terms. */
export function PaywallOffer(): ReactNode {
  const context = useAppContext();
  const productsQuery = useProducts();
  const { purchase, restore, runningRequest, outcome, notice } = useStoreRequests();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('annual');
  const products = productsQuery.data ?? [];
  const product = products.find(({ plan }) => plan === selectedPlan) ?? products[0];
  const isUnreachable = productsQuery.isError && !productsQuery.isFetching;

  function retryConnection(): void {
    void productsQuery.refetch();
    void refreshEntitlement(context);
  }

  return (
    <View style={styles.offer}>
      {product && (
        <PlanOptions
          products={products}
          selectedPlan={product.plan}
          isDisabled={runningRequest !== null}
          onSelect={setSelectedPlan}
        />
      )}
      {!product && (isUnreachable ? <StoreUnreachable /> : <PricesLoading />)}
      <StoreNoticeBanner notice={notice} />
      <View>
        {isUnreachable ? (
          <Button label="Try again" onPress={retryConnection} />
        ) : (
          <Button
            label={runningRequest === 'purchase' ? 'Purchasing…' : 'Subscribe'}
            isBusy={runningRequest === 'purchase'}
            isDisabled={!product || runningRequest === 'restore' || outcome === 'pending'}
            onPress={() => product && purchase(product.plan)}
          />
        )}
        <Button
          label="Restore purchases"
          variant="text"
          isBusy={runningRequest === 'restore'}
          isDisabled={runningRequest === 'purchase'}
          onPress={restore}
        />
        {product && (
          <AppText variant="caption" color="muted" align="center">
            {`Renews at ${product.displayPrice} a ${PLAN_PERIODS[product.plan]} on your ${STORE.accountName} unless you cancel at least 24 hours ahead.`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md },
  // As tall as the two plans, so that the buttons stay in position when prices arrive.
  placeholder: { minHeight: 146, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
