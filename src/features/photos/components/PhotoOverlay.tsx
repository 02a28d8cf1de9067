import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import type { ImageSize } from '@/domain/image-edit';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { COLORS } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';

type Props = {
  title: string;
  startAction: ReactNode;
  endAction: ReactNode;
  footer: ReactNode;
  /** Fills the space between the header and the footer, once that is measured. */
  renderContent(size: ImageSize): ReactNode;
};

/** The full-screen frame of the viewer and the crop screen. It is dark in both colour schemes. */
export function PhotoOverlay(props: Props): ReactNode {
  const { title, startAction, endAction, footer, renderContent } = props;
  const insets = useSafeAreaInsets();
  const [contentSize, setContentSize] = useState<ImageSize>();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ThemeProvider appearance="dark">
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeIn.duration(150)}
        style={[styles.overlay, padding]}
      >
        <View style={styles.header}>
          {startAction}
          <AppText role="heading" variant="heading" align="center" style={styles.title}>
            {title}
          </AppText>
          {endAction}
        </View>
        <View
          testID="photo-overlay-content"
          onLayout={({ nativeEvent: { layout } }) => setContentSize(layout)}
          style={styles.content}
        >
          {contentSize && renderContent(contentSize)}
        </View>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: COLORS.dark.photoBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  content: { flex: 1, overflow: 'hidden' },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
