import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/domain/photo';
import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';
import { PhotoViewer } from '@/features/photos/components/PhotoViewer';
import { PHOTO_LABELS } from '@/features/photos/photo-labels';
import { spacing } from '@/theme/metrics';

/** Thumbnails that open the viewer. Photos are changed in the squawk's editor. */
export function SquawkPhotos({ photos }: { photos: Photo[] }): ReactNode {
  const presentOverlay = usePresentOverlay();
  const itemLabel = PHOTO_LABELS.squawk.item;

  function showPhoto(photo: Photo): void {
    void presentOverlay((close) => (
      <PhotoViewer
        itemLabel={itemLabel}
        photos={photos}
        initialPhoto={photo}
        isReadOnly
        onClose={close}
      />
    ));
  }

  if (photos.length === 0) return null;
  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`${itemLabel} ${index + 1}`}
          onPress={() => showPhoto(photo)}
          style={styles.tile}
        >
          <PhotoThumbnail photo={photo} isLarge />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { minWidth: 88, minHeight: 88 },
});
