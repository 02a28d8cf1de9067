import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { title: string; action?: ReactNode };

/** The header of a pushed screen: back, a centred title and one optional action. */
export function ScreenHeader({ title, action }: Props): ReactNode {
  const navigation = useNavigation();
  const { isStacked } = useWindowLayout();
  const sideStyle = !isStacked && styles.side;
  return (
    <View style={styles.header}>
      <View style={[sideStyle, styles.start]}>
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      </View>
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <View style={[sideStyle, styles.end]}>{action}</View>
    </View>
  );
}

/** The header of a tab: a heavy title and one optional action. */
export function TabHeader({ title, action }: Props): ReactNode {
  return (
    <View style={styles.tabHeader}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  side: { minWidth: 56 },
  start: { alignItems: 'flex-start', marginRight: spacing.sm },
  end: { alignItems: 'flex-end' },
  title: { flex: 1 },
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
