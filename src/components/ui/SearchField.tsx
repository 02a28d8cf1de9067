import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { sizes, spacing } from '@/theme/metrics';
import { useColors, useColorSchemeName } from '@/theme/theme-context';
import { typography } from '@/theme/typography';
import { useInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = { placeholder: string; value: string; onChange(text: string): void };

export function SearchField({ placeholder, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const { isStacked } = useWindowLayout();
  return (
    <View style={[useInputBoxStyle(false), styles.box, { backgroundColor: colors.card }]}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        // A placeholder does not wrap, so large text would cut it off.
        placeholder={isStacked ? 'Search' : placeholder}
        placeholderTextColor={colors.muted}
        keyboardAppearance={useColorSchemeName()}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.control.fontSize,
  },
});
