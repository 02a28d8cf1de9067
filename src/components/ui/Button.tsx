import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<Variant, { label: ColorName; fill?: ColorName; border?: ColorName }> =
  {
    primary: { label: 'onPrimary', fill: 'primary' },
    secondary: { label: 'accent', fill: 'card', border: 'border' },
    danger: { label: 'danger', fill: 'dangerTint' },
    text: { label: 'accent' },
    dangerText: { label: 'danger' },
  };

type Props = {
  label: string;
  onPress(): void;
  variant?: Variant;
  size?: 'compact' | 'regular' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces label for screen readers, where label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: Props): ReactNode {
  const { label, icon, variant = 'primary', size = 'regular', isBusy, isDisabled } = props;
  const colors = useColors();
  const { label: labelColor, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={props.onPress}
      style={[
        styles.button,
        fill && [styles.filled, styles[size], { backgroundColor: colors[fill] }],
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} size={size === 'large' ? 24 : 19} />}
      <AppText variant={size === 'large' ? 'metric' : 'control'} color={labelColor} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
  },
  filled: {
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget },
  regular: { minHeight: sizes.button },
  large: { minHeight: 62 },
  disabled: { opacity: 0.45 },
});
