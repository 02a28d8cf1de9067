import { Image } from 'expo-image';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  calculateFittedSize,
  type CropEdge,
  type CropRectangle,
  getRotatedSize,
  type ImageEdit,
  type ImageSize,
  moveCropEdges,
} from '@/domain/image-edit';
import type { Photo } from '@/domain/photo';
import { useColors } from '@/theme/theme-context';
import { usePhotoUris } from '../hooks/use-photo-uris';
import { CropHandle, type Translation } from './CropHandle';

/** Keeps the handles inside the area, and clear of the system's edge gestures. */
const MARGIN = 36;
const STEP_FRACTION = 0.05;

/** Corners come last, so that they are on top when a small crop makes the targets overlap. */
const HANDLES: ComponentProps<typeof CropHandle>['edges'][] = [
  ['top'],
  ['bottom'],
  ['left'],
  ['right'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

type Props = {
  photo: Photo;
  size: ImageSize;
  edit: ImageEdit;
  onCropChange(crop: CropRectangle): void;
};

/** Returns the position of whichever of start and end is in edges, or else their midpoint. */
function getHandleFraction(
  crop: CropRectangle,
  edges: CropEdge[],
  [start, end]: [CropEdge, CropEdge],
): number {
  const edge = edges.find((name) => name === start || name === end);
  return edge ? crop[edge] : (crop[start] + crop[end]) / 2;
}

/** The rotated photo, dimmed outside the crop, with a handle on each side and corner. */
export function CropArea({ photo, size, edit, onCropChange }: Props): ReactNode {
  const colors = useColors();
  const uris = usePhotoUris(photo.id);
  const [draggedCrop, setDraggedCrop] = useState<CropRectangle | null>(null);
  const crop = draggedCrop ?? edit.crop;
  const { width, height } = calculateFittedSize(getRotatedSize(photo, edit.rotationDegrees), {
    width: size.width - 2 * MARGIN,
    height: size.height - 2 * MARGIN,
  });
  const left = (size.width - width) / 2;
  const top = (size.height - height) / 2;

  function calculateDraggedCrop(edges: CropEdge[], translation: Translation): CropRectangle {
    const { translationX, translationY } = translation;
    return moveCropEdges(edit.crop, edges, translationX / width, translationY / height);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.frame, { left, top, width, height }]}>
        <View
          style={[
            getRotatedSize({ width, height }, edit.rotationDegrees),
            { transform: [{ rotate: `${edit.rotationDegrees}deg` }] },
          ]}
        >
          <Image
            accessibilityLabel=""
            source={uris?.imageUri}
            cachePolicy="none"
            style={styles.fill}
          />
        </View>
        <View
          style={[
            StyleSheet.absoluteFill,
            {
              borderColor: colors.backdrop,
              borderLeftWidth: crop.left * width,
              borderTopWidth: crop.top * height,
              borderRightWidth: (1 - crop.right) * width,
              borderBottomWidth: (1 - crop.bottom) * height,
            },
          ]}
        >
          <View style={[styles.fill, styles.outline, { borderColor: colors.accent }]} />
        </View>
      </View>
      {HANDLES.map((edges) => (
        <CropHandle
          key={edges.join()}
          edges={edges}
          crop={crop}
          x={left + width * getHandleFraction(crop, edges, ['left', 'right'])}
          y={top + height * getHandleFraction(crop, edges, ['top', 'bottom'])}
          onDrag={(translation) => setDraggedCrop(calculateDraggedCrop(edges, translation))}
          onDragEnd={(translation) => {
            onCropChange(calculateDraggedCrop(edges, translation));
            setDraggedCrop(null);
          }}
          onStep={(direction) => {
            const step = direction * STEP_FRACTION;
            onCropChange(moveCropEdges(crop, edges, step, step));
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  outline: { borderWidth: 1 },
});
