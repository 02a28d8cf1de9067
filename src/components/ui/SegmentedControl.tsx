import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type SegmentOption<Value> = { value: Value; label: string };

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** Makes options whose labels are their values. */
export function createOptions<Value extends string | number>(
  values: readonly Value[],
): SegmentOption<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}

export function SegmentedControl<Value>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const colors = useColors();
  const { isStacked } = useWindowLayout();
  const selectedSurface = { backgroundColor: colors.card, boxShadow: `0 1px 3px ${colors.shadow}` };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isStacked && styles.wrapped, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isStacked && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && selectedSurface]}>
              <AppText variant="captionStrong" color={isSelected ? 'text' : 'muted'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radii.button },
  wrapped: { flexWrap: 'wrap' },
  target: { flexGrow: 1, padding: 3 },
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.button - 3,
    padding: spacing.xs,
  },
});
