import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';

/** The height of the picture in a PreviewPanel. */
export function usePreviewHeight(): number {
  const { hasSidebar, hasTwoColumns, isNarrow } = useWindowLayout();
  if (hasTwoColumns) return hasSidebar ? 540 : 370;
  return isNarrow ? 190 : 290;
}

type Props = { caption: ReactNode; children: ReactNode };

/** The frame of both previews. It has one size, so that a change of format moves no control. */
export function PreviewPanel({ caption, children }: Props): ReactNode {
  const colors = useColors();
  const minHeight = usePreviewHeight();
  return (
    <View style={[styles.panel, { backgroundColor: colors.inset }]}>
      <View style={[styles.picture, { minHeight }]}>{children}</View>
      <View style={styles.caption}>{caption}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, paddingTop: spacing.md, paddingHorizontal: spacing.md },
  picture: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: sizes.touchTarget,
  },
});
