import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { AppText } from './AppText';
import { useAnnouncement } from './use-announcement';

export type FieldProps = {
  label: string;
  /** Keeps label for screen readers only. */
  isLabelHidden?: boolean;
  /** Shown under the input while there is no error. */
  hint?: string;
  error?: string;
};

/** The label, hint and error around an input. */
export function Field(props: FieldProps & { children: ReactNode }): ReactNode {
  const { label, isLabelHidden, hint, error, children } = props;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="muted">
          {label}
        </AppText>
      )}
      {children}
      {error && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** Returns the style of the box around an input's value. */
export function useInputBoxStyle(isInvalid: boolean, isFocused = false): ViewStyle {
  const colors = useColors();
  const emphasisColor = isInvalid ? colors.danger : isFocused && colors.primary;
  return {
    ...styles.box,
    backgroundColor: colors.background,
    borderColor: emphasisColor || colors.border,
    // A ring thickens the border without moving the content.
    boxShadow: emphasisColor ? `0 0 0 1px ${emphasisColor}` : undefined,
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
