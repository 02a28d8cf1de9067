import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { CropEdge, CropRectangle } from '@/domain/image-edit';
import { sizes } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';

export type Translation = { translationX: number; translationY: number };

type Props = {
  /** One edge for a side, and two for a corner. */
  edges: [CropEdge] | [CropEdge, CropEdge];
  crop: CropRectangle;
  /** The centre of the handle in its parent. */
  x: number;
  y: number;
  onDrag(translation: Translation): void;
  onDragEnd(translation: Translation): void;
  /** Moves the edge toward 1 or toward 0, for screen readers and switch control. */
  onStep(direction: 1 | -1): void;
};

const MARK_THICKNESS = 4;
const MARK_LENGTH = 24;

const BORDER_STYLES: Record<CropEdge, ViewStyle> = {
  left: { borderLeftWidth: MARK_THICKNESS, left: sizes.touchTarget / 2 - MARK_THICKNESS },
  top: { borderTopWidth: MARK_THICKNESS, top: sizes.touchTarget / 2 - MARK_THICKNESS },
  right: { borderRightWidth: MARK_THICKNESS, right: sizes.touchTarget / 2 - MARK_THICKNESS },
  bottom: { borderBottomWidth: MARK_THICKNESS, bottom: sizes.touchTarget / 2 - MARK_THICKNESS },
};

/** A draggable side or corner of the crop. A side is also a slider for assistive technology. */
export function CropHandle({ edges, crop, x, y, onDrag, onDragEnd, onStep }: Props): ReactNode {
  const { accent } = useColors();
  const [edge] = edges;
  const gesture = Gesture.Pan()
    .withTestId(`crop-${edges.join('-')}`)
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(onDrag)
    .onEnd(onDragEnd);
  const sliderProps: AccessibilityProps = {
    accessible: true,
    role: 'slider',
    'aria-label': `Crop ${edge} edge`,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(crop[edge] * 100),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...(edges.length === 1 && sliderProps)}
        collapsable={false}
        style={[styles.target, { left: x - sizes.touchTarget / 2, top: y - sizes.touchTarget / 2 }]}
      >
        <View
          style={[styles.mark, { borderColor: accent }, edges.map((name) => BORDER_STYLES[name])]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { position: 'absolute', width: MARK_LENGTH, height: MARK_LENGTH },
});
