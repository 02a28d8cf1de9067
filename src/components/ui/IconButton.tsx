import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isTinted?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isTinted,
  isDisabled,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isTinted && { backgroundColor: colors.tint },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={isTinted ? 20 : 24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  disabled: { opacity: 0.3 },
});
