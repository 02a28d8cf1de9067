import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { ScreenProps } from '@/features/routes';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useServices } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import { sizes, spacing } from '@/theme/metrics';
import { PaywallOffer } from '../components/PaywallOffer';
import { PaywallPitch } from '../components/PaywallPitch';
import { useAccess } from '../hooks/use-access';
import { useStatusCheck } from '../hooks/use-entitlement-refresh';

const LEGAL_ROUTES = ['Terms', 'Privacy'] as const;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { origin } = route.params;
  const { createId } = useServices();
  const { hasTwoColumns } = useWindowLayout();
  const accessQuery = useAccess();
  const isFocused = useIsScreenFocused();
  useStatusCheck();
  // While it is fetching, the query still holds the result of an earlier screen.
  const isSubscribed = accessQuery.data?.kind === 'subscribed' && !accessQuery.isFetching;

  useEffect(() => {
    if (!isSubscribed || !isFocused) return;
    showToast({ message: 'Your subscription is active.' });
    if (origin === 'newTrip') navigation.replace('Trip', { tripId: createId() });
    else navigation.goBack();
  }, [createId, isFocused, isSubscribed, navigation, origin]);

  const offer = (
    <View>
      <PaywallOffer />
      <View style={styles.links}>
        {LEGAL_ROUTES.map((name) => (
          <Touchable
            key={name}
            role="link"
            onPress={() => navigation.navigate(name)}
            style={styles.link}
          >
            <AppText variant="captionStrong" color="accent">
              {name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );

  return (
    <Screen isWide>
      <View style={styles.close}>
        <IconButton
          icon="close"
          label="Close"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      </View>
      {accessQuery.data ? (
        <View style={[styles.content, hasTwoColumns && styles.centeredContent]}>
          <Columns first={<PaywallPitch access={accessQuery.data} />} second={offer} />
        </View>
      ) : (
        <LoadState query={accessQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The button shares its row with the app mark.
  close: {
    alignSelf: 'flex-end',
    zIndex: 1,
    marginRight: -spacing.sm,
    marginBottom: -sizes.touchTarget,
  },
  content: { flexGrow: 1, justifyContent: 'center', marginBottom: -spacing.lg },
  centeredContent: { paddingVertical: sizes.touchTarget },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
