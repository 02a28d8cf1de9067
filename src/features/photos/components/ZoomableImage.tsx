import { Image } from 'expo-image';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { calculateFittedSize, type ImageSize } from '@/domain/image-edit';

const MAXIMUM_SCALE = 6;
const TOGGLED_SCALE = 2.5;

export type ZoomControls = { toggleZoom(): void };

type Props = {
  uri: string;
  label: string;
  imageSize: ImageSize;
  viewportSize: ImageSize;
  ref: Ref<ZoomControls>;
};

/** Limits offset so that no gap opens between the image and the edge of the viewport. */
function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max(0, (imageLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Pinch or double-tap to zoom, and drag to pan. Offsets are from the viewport's centre. */
export function ZoomableImage({ uri, label, imageSize, viewportSize, ref }: Props): ReactNode {
  const { width: viewportWidth, height: viewportHeight } = viewportSize;
  const { width, height } = calculateFittedSize(imageSize, viewportSize);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampTransform(scale: number, x: number, y: number) {
    'worklet';
    return {
      scale,
      x: clampOffset(x, width * scale, viewportWidth),
      y: clampOffset(y, height * scale, viewportHeight),
    };
  }

  /** Keeps the image point under the viewport point focalX, focalY in place. */
  function calculateZoom(requestedScale: number, focalX: number, focalY: number) {
    'worklet';
    const { scale, x, y } = transform.get();
    const nextScale = Math.min(MAXIMUM_SCALE, Math.max(1, requestedScale));
    const ratio = nextScale / scale;
    return clampTransform(
      nextScale,
      x * ratio + (focalX - viewportWidth / 2) * (1 - ratio),
      y * ratio + (focalY - viewportHeight / 2) * (1 - ratio),
    );
  }

  function toggleZoom(focalX: number, focalY: number): void {
    'worklet';
    const scale = transform.get().scale > 1 ? 1 : TOGGLED_SCALE;
    transform.set(withTiming(calculateZoom(scale, focalX, focalY)));
  }

  useImperativeHandle(ref, () => ({
    toggleZoom: () => toggleZoom(viewportWidth / 2, viewportHeight / 2),
  }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    transform.set(calculateZoom(transform.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      'worklet';
      toggleZoom(x, y);
    });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.viewport}>
        <Animated.View style={[{ width, height }, animatedStyle]}>
          <Image
            accessibilityLabel=""
            source={uri}
            allowDownscaling={false}
            cachePolicy="none"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1, pointerEvents: 'none' },
});
