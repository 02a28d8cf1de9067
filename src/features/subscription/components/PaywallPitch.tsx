import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Access } from '@/domain/entitlement';
import { AppMark } from '@/features/settings/components/AppMark';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { BLOCK_TEXTS, formatTrialRemainder } from '../subscription-text';

const BENEFITS = [
  'Unlimited trip sheets',
  'PDF and spreadsheet reports',
  'Works in flight, with no signal',
  'No account, and no data collected',
];

function describeAccess(access: Access): string {
  if (access.kind === 'blocked') return BLOCK_TEXTS[access.reason].message;
  if (access.kind === 'subscribed') return 'Your subscription is active.';
  return `Your trial has ${formatTrialRemainder(access)}. Subscribe now for unlimited trip sheets.`;
}

/** Why the Paywall opened, and what a subscription includes. */
export function PaywallPitch({ access }: { access: Access }): ReactNode {
  const { isNarrow, isStacked } = useWindowLayout();
  const isUnconfirmed = access.kind === 'blocked' && access.reason === 'subscriptionUnconfirmed';
  return (
    <View style={styles.pitch}>
      <AppMark size={isNarrow ? 52 : 72} />
      <AppText role="heading" variant={isNarrow || isStacked ? 'metric' : 'title'} align="center">
        {isUnconfirmed ? 'Confirm your subscription' : 'Keep the paperwork off your layover'}
      </AppText>
      <AppText color="muted" align="center">
        {describeAccess(access)}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkmark-circle" color="success" />
            <AppText>{benefit}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', alignSelf: 'center', gap: 10, maxWidth: 340 },
  benefits: { gap: spacing.sm, maxWidth: '100%', paddingVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
