import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';

type Props = {
  title: string;
  /** A total, which may wrap. */
  value?: string;
  /** A text button. */
  accessory?: ReactNode;
};

export function SectionHeader({ title, value, accessory }: Props): ReactNode {
  const { isStacked } = useWindowLayout();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionLabel" color="muted">
        {title}
      </AppText>
      {value ? (
        <AppText variant="bodyStrong" isTabular>
          {value}
        </AppText>
      ) : null}
      {accessory ? (
        <View style={[styles.accessory, !isStacked && styles.inlineAccessory]}>{accessory}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The 44 pt height, which a button needs, overlaps the gaps between the screen's cards.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 44,
    paddingVertical: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  accessory: { maxWidth: '100%', justifyContent: 'center' },
  inlineAccessory: { minHeight: 44, marginVertical: -spacing.md },
});
