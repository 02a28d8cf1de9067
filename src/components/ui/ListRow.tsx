import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

type Props = AccessibilityProps & {
  title: string;
  /** Text, which may contain a nested AppText. */
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, such as a thumbnail. */
  leading?: ReactNode;
  /** A number or an amount at the end of the row. */
  value?: string;
  /** A chip or other content at the end of the row. It must not be a control if onPress is set. */
  trailing?: ReactNode;
  /** Replaces the chevron, such as a check mark. Unlike trailing, it never stacks. */
  endIcon?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
};

/** A pressable row is named by its text, unless aria-label is given. */
export function ListRow(props: Props): ReactNode {
  const { title, subtitle, icon, tone, leading, value, trailing, onPress, ...otherProps } = props;
  const { endIcon, hasChevron = onPress !== undefined, ...accessibilityProps } = otherProps;
  const { isStacked } = useWindowLayout();

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={isStacked ? styles.stackedTexts : styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value !== undefined && (
          <AppText variant="bodyStrong" isTabular style={!isStacked && styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
      </View>
      {endIcon || (hasChevron && <Icon name="chevron-forward" color="muted" size={18} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  texts: { flex: 1, gap: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  value: { maxWidth: '55%', textAlign: 'right' },
});
