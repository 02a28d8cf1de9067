import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/theme-context';
import { type TextVariant, typography } from '@/theme/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for numbers in columns. */
  isTabular?: boolean;
};

export function AppText(props: Props): ReactNode {
  const { variant = 'body', color = 'text', align, isTabular, style, ...textProps } = props;
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
