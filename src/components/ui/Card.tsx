import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { AppText } from './AppText';

type Props = {
  title?: string;
  /** Shown beside title, such as a chip or a text button. */
  accessory?: ReactNode;
  /** The summary card. A screen has at most one. */
  isTinted?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Card({ title, accessory, isTinted, style, children }: Props): ReactNode {
  const colors = useColors();
  const surface = isTinted
    ? { backgroundColor: colors.tint, borderColor: colors.tintBorder }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.card, surface, style]}>
      {title !== undefined && (
        <View style={[styles.header, Boolean(accessory) && styles.headerWithAccessory]}>
          <AppText role="heading" variant="heading" style={Boolean(accessory) && styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // The accessory's 44 pt target extends into the card's padding.
  headerWithAccessory: { minHeight: 44, marginVertical: -spacing.sm },
  // Cancels that margin for a title whose accessory has wrapped under it.
  title: { paddingVertical: spacing.sm },
});
