import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '@/domain/rule-error';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type LoadStatus = { isError: boolean; error?: unknown; refetch(): unknown };

/** Most reads take a few milliseconds, and a spinner for those would only flicker. */
const SPINNER_DELAY_MS = 300;

function DelayedSpinner(): ReactNode {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={[styles.loading, !isVisible && styles.hidden]}>
      <ActivityIndicator aria-label="Loading" color={colors.muted} />
    </View>
  );
}

/** Stands in for content whose query has no data: a spinner, or the failure with a retry. */
export function LoadState({ query }: { query?: LoadStatus }): ReactNode {
  if (!query?.isError) return <DelayedSpinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn't load this"
      message={describeError(query.error, 'Nothing was changed. Try again.')}
    >
      <Button label="Try again" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  hidden: { opacity: 0 },
});
