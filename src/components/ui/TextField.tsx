import { type ReactNode, type Ref, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { sizes, spacing } from '@/theme/metrics';
import { useColors, useColorSchemeName } from '@/theme/theme-context';
import { typography } from '@/theme/typography';
import { AppText } from './AppText';
import { Field, type FieldProps, useInputBoxStyle } from './Field';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onBlur'> & {
    ref?: Ref<TextInput>;
    /** "code" is centred and heavy, for airports and times. "amount" is display size. */
    variant?: 'text' | 'code' | 'amount';
    unit?: string;
    leading?: ReactNode;
    /** A control at the end of the box, such as a unit or currency chip. */
    trailing?: ReactNode;
    /** Marks the box but leaves the message to a banner, for fields too narrow to hold it. */
    isErrorHidden?: boolean;
    onBlur?(): void;
  };

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, hint, error, isErrorHidden, ...boxProps } = props;
  const { variant = 'text', unit, leading, trailing, onFocus, onBlur, ...inputProps } = boxProps;
  const colors = useColors();
  const scheme = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(error !== undefined, isFocused);
  const dismissTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** setFocusTo reports nothing, so a field that gets no blur after it was the last one. */
  function focusNextField(): void {
    KeyboardController.setFocusTo('next');
    clearTimeout(dismissTimerRef.current);
    dismissTimerRef.current = setTimeout(() => Keyboard.dismiss(), FOCUS_CHANGE_DELAY_MS);
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={isErrorHidden ? undefined : error}
    >
      <View style={[boxStyle, variant === 'code' && styles.codeBox]}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          autoCorrect={inputProps.multiline === true}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          {...(!inputProps.multiline && NEXT_FIELD_PROPS)}
          onSubmitEditing={inputProps.multiline ? undefined : focusNextField}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            clearTimeout(dismissTimerRef.current);
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            styles[variant],
            inputProps.multiline && styles.multiline,
            !inputProps.value && variant === 'text' && styles.placeholder,
            { color: colors.text },
          ]}
        />
        {unit && (
          <AppText variant="captionStrong" color="muted" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const FOCUS_CHANGE_DELAY_MS = 300;

// Number pads on iOS have no return key; the keyboard toolbar moves between those fields.
const NEXT_FIELD_PROPS: TextInputProps = {
  // On iOS a returnKeyType adds a second toolbar to a number pad.
  returnKeyType: Platform.OS === 'android' ? 'next' : undefined,
  submitBehavior: 'submit',
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    paddingVertical: spacing.sm,
  },
  text: { fontSize: typography.control.fontSize, fontWeight: '600' },
  code: { fontSize: typography.heading.fontSize, fontWeight: '700', textAlign: 'center' },
  amount: { fontSize: typography.title.fontSize, fontWeight: '800', minHeight: 62 },
  codeBox: { paddingHorizontal: 2 },
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    fontWeight: '400',
    textAlignVertical: 'top',
  },
  placeholder: { fontWeight: '400' },
  unit: { flexShrink: 0 },
});
