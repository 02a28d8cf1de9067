import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import type { Photo } from '@/domain/photo';
import { spacing } from '@/theme/metrics';
import { usePhotoUris } from '../hooks/use-photo-uris';
import { PhotoOverlay } from './PhotoOverlay';
import { ZoomableImage, type ZoomControls } from './ZoomableImage';

export type ViewerRequest = { action: 'crop' | 'replace' | 'delete'; photo: Photo };

type Props = {
  itemLabel: string;
  photos: Photo[];
  initialPhoto: Photo;
  /** Hides Crop, Replace and Delete, as for the squawks of a closed trip. */
  isReadOnly?: boolean;
  onClose(request: ViewerRequest | null): void;
};

/** Shows one page at a time with zoom. It closes with the action that the pilot chose. */
export function PhotoViewer(props: Props): ReactNode {
  const { itemLabel, photos, initialPhoto, isReadOnly, onClose } = props;
  const [photo, setPhoto] = useState(initialPhoto);
  const zoomRef = useRef<ZoomControls>(null);
  const uris = usePhotoUris(photo.id);
  const index = photos.indexOf(photo);
  const title = `${itemLabel} ${index + 1}`;

  return (
    <PhotoOverlay
      title={title}
      startAction={<IconButton icon="close" label="Close" onPress={() => onClose(null)} />}
      endAction={
        <IconButton
          icon="search-outline"
          label="Zoom"
          isDisabled={!uris}
          onPress={() => zoomRef.current?.toggleZoom()}
        />
      }
      renderContent={(size) => (
        <>
          {uris && (
            <ZoomableImage
              // A new page or a rotation of the device resets the zoom.
              key={`${photo.id} ${size.width}`}
              ref={zoomRef}
              uri={uris.imageUri}
              label={title}
              imageSize={photo}
              viewportSize={size}
            />
          )}
          {uris === null && (
            <EmptyState
              icon="image-outline"
              tone="danger"
              title="Photo missing"
              message="Its file is no longer on this device. Reports can still be sent without it."
            />
          )}
        </>
      )}
      footer={
        <>
          {photos.length > 1 && (
            <View style={styles.pager}>
              <IconButton
                icon="chevron-back"
                label="Previous page"
                isDisabled={index === 0}
                onPress={() => setPhoto(photos[index - 1] ?? photo)}
              />
              <AppText variant="captionStrong" color="muted" isTabular>
                {index + 1} of {photos.length}
              </AppText>
              <IconButton
                icon="chevron-forward"
                label="Next page"
                isDisabled={index === photos.length - 1}
                onPress={() => setPhoto(photos[index + 1] ?? photo)}
              />
            </View>
          )}
          {!isReadOnly && (
            <View style={styles.actions}>
              <Button
                label="Crop"
                icon="crop-outline"
                variant="text"
                isDisabled={!uris}
                onPress={() => onClose({ action: 'crop', photo })}
              />
              <Button
                label="Replace"
                icon="camera-outline"
                variant="text"
                onPress={() => onClose({ action: 'replace', photo })}
              />
              <Button
                label="Delete"
                icon="trash-outline"
                variant="dangerText"
                onPress={() => onClose({ action: 'delete', photo })}
              />
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.md,
  },
});
