import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TRIAL_DAY_LIMIT, TRIAL_TRIP_LIMIT } from '@/domain/entitlement';
import { useSettings } from '@/hooks/use-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { useUpdateSettings } from '../hooks/use-update-settings';
import { AppMark } from './AppMark';
import { type Topic, TopicList } from './TopicList';

const TOPICS: Topic[] = [
  {
    icon: 'airplane-outline',
    title: 'Log the trip as you fly it',
    text: 'Legs, times, squawks and trends, with no signal. Aircraft totals carry forward.',
  },
  {
    icon: 'receipt-outline',
    title: 'Send it with the receipts',
    text: 'Snap each receipt, then send one PDF or spreadsheet from the ramp.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'No data collected',
    text: 'No account and no tracking. Your records are stored on this device.',
  },
];

function Welcome(): ReactNode {
  const updateSettings = useUpdateSettings();
  const { isNarrow } = useWindowLayout();
  return (
    <Screen
      footer={
        <Button label="Get started" onPress={() => updateSettings({ isWelcomeSeen: true })} />
      }
    >
      <View style={styles.content}>
        <View style={styles.header}>
          <AppMark size={isNarrow ? 64 : 88} />
          <View style={styles.titles}>
            <AppText role="heading" variant="display" align="center">
              Tailsheet
            </AppText>
            <AppText color="muted" align="center">
              Trip sheets and expense reports for pilots.
            </AppText>
          </View>
        </View>
        <TopicList topics={TOPICS} />
        <Card isTinted style={styles.trial}>
          <AppText variant="bodyStrong">
            {`Free for ${TRIAL_DAY_LIMIT} days, up to ${TRIAL_TRIP_LIMIT} trip sheets`}
          </AppText>
          <AppText variant="caption" color="muted">
            Every feature, and no card needed. After that, new trips need a subscription. The ones
            you made stay yours.
          </AppText>
        </Card>
      </View>
    </Screen>
  );
}

/** Shows the welcome screen in place of children until the pilot has dismissed it. */
export function WelcomeGate({ children }: { children: ReactNode }): ReactNode {
  return useSettings().isWelcomeSeen ? children : <Welcome />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 460,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  header: { alignItems: 'center', gap: spacing.md },
  titles: { gap: 2, alignSelf: 'stretch' },
  trial: { gap: spacing.xs },
});
