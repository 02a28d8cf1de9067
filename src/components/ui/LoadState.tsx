import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '@/domain/rule-error';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export type LoadStatus = { isError: boolean; error?: unknown; refetch(): unknown };

/** Stands in for content whose query has no data: a spinner, or the failure with a retry. */
export function LoadState({ query }: { query?: LoadStatus }): ReactNode {
  const colors = useColors();
  if (!query?.isError) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-label="Loading" color={colors.muted} />
      </View>
    );
  }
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
});
