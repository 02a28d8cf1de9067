import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useAnnouncement } from '../ui/use-announcement';

type Props = {
  title: string;
  onClose(): void;
  /** Takes most of the height and leaves scrolling to children, as a searchable list needs. */
  isTall?: boolean;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** The frame of every overlay: at the bottom of a phone, and centred on a tablet. */
export function Sheet({ title, onClose, isTall, footer, children }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { hasTwoColumns: isCentered } = useWindowLayout();
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={sizes.keyboardToolbar - insets.bottom}
      style={styles.fill}
    >
      <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.fill, { backgroundColor: colors.backdrop }]}
        />
      </Animated.View>
      <View
        style={[styles.frame, isCentered && styles.centeredFrame, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          entering={FadeInDown.duration(200)}
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            isCentered ? styles.centeredSheet : { paddingBottom: insets.bottom },
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
          </View>
          {isTall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredFrame: { justifyContent: 'center', paddingBottom: spacing.xl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  tallSheet: { height: 680 },
  centeredSheet: { maxWidth: 480, borderWidth: 1, borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
