import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { Field, type FieldProps, useInputBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = FieldProps & {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
};

/** Shows a picked value and opens its picker. Its accessible name is "label: value". */
export function SelectField(props: Props): ReactNode {
  const { value, placeholder = 'Choose', icon = 'chevron-down', onPress, ...fieldProps } = props;
  const boxStyle = useInputBoxStyle(fieldProps.error !== undefined);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[boxStyle, styles.box]}
      >
        <AppText
          variant="bodyStrong"
          color={value ? 'text' : 'muted'}
          style={[styles.value, !value && styles.placeholder]}
        >
          {value ?? placeholder}
        </AppText>
        <Icon name={icon} color="muted" size={16} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 2, paddingRight: spacing.sm },
  value: { flex: 1, fontWeight: '600', paddingVertical: spacing.sm },
  placeholder: { fontWeight: '400' },
});
