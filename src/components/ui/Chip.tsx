import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Tone, TONE_BACKGROUNDS } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  tone?: Tone;
  /** Shown after label. */
  icon?: IconName;
  /** Makes the chip a button, whose 44 pt target is larger than the chip. */
  onPress?(): void;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  tone = 'accent',
  icon,
  onPress,
  accessibilityLabel,
}: Props): ReactNode {
  const backgroundColor = useColors()[TONE_BACKGROUNDS[tone]];
  const chip = (
    <View style={[styles.chip, onPress && styles.pressableChip, { backgroundColor }]}>
      <AppText variant={onPress ? 'captionStrong' : 'chip'} color={tone}>
        {label}
      </AppText>
      {icon && <Icon name={icon} color={tone} size={14} />}
    </View>
  );
  if (!onPress) return chip;
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  );
}

/** A wrapping row of pressable chips, with an optional leading label such as "Recent". */
export function ChipRow({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  const { isStacked } = useWindowLayout();
  return (
    <View style={[styles.row, isStacked && styles.spacedRow]}>
      {label && (
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.chip,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
  },
  pressableChip: { paddingHorizontal: 10, paddingVertical: 6 },
  target: { justifyContent: 'center', maxWidth: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -6,
  },
  // With large text a chip fills its 44 pt target, which then leaves no space around it.
  spacedRow: { rowGap: 6, marginVertical: 0 },
});
