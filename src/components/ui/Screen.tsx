import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { ScreenHeader, TabHeader } from './ScreenHeader';

/** Clears the keyboard toolbar and the error text under the focused field. */
const KEYBOARD_CLEARANCE = sizes.keyboardToolbar + 50;

export type ScreenProps = {
  /** Without a title there is no header. */
  title?: string;
  /** The control at the end of the header. */
  action?: ReactNode;
  /** The root of a tab: it has a heavy title, no back button, and the tab bar under it. */
  isTab?: boolean;
  /** Uses a tablet's width, for Columns. */
  isWide?: boolean;
  /** Set when children scroll themselves, as PagedList does. They then get no padding. */
  isStatic?: boolean;
  /** Stays in view under the header. */
  banner?: ReactNode;
  /** Stays in view at the bottom, for the primary action. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Safe areas, header, keyboard-aware scrolling, line length and footer. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, action, isTab, isWide, isStatic, banner, footer, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { hasTwoColumns, hasSidebar } = useWindowLayout();
  const maxWidth = isWide && hasTwoColumns ? sizes.wideContentWidth : sizes.contentWidth;
  const columnStyle = [styles.column, { maxWidth: maxWidth + 2 * spacing.lg }];
  const hasBarBelow = Boolean(footer) || (isTab && !hasSidebar);
  const bottomInset = hasBarBelow ? 0 : insets.bottom;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={[styles.fill, sideInsets]}>
        {title !== undefined && !isTab && <ScreenHeader title={title} action={action} />}
        {title !== undefined && isTab && (
          <View style={columnStyle}>
            <TabHeader title={title} action={action} />
          </View>
        )}
        {banner ? <View style={[columnStyle, styles.banner]}>{banner}</View> : null}
        {isStatic ? (
          <View style={[columnStyle, styles.fill, { paddingBottom: bottomInset }]}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            extraKeyboardSpace={sizes.keyboardToolbar}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomInset }]}
          >
            <View style={[columnStyle, styles.content]}>{children}</View>
          </KeyboardAwareScrollView>
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            sideInsets,
            { backgroundColor: colors.card, borderColor: colors.border },
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: { borderTopWidth: 1, paddingTop: spacing.md },
  footerContent: {
    maxWidth: sizes.contentWidth + 2 * spacing.lg,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
