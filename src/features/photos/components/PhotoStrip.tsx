import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LoadState } from '@/components/ui/LoadState';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { type PhotoCaptureOptions, usePhotoCapture } from '../hooks/use-photo-capture';
import { usePhotoViewer } from '../hooks/use-photo-viewer';
import { usePhotos } from '../hooks/use-photos';
import { PHOTO_LABELS } from '../photo-labels';
import { PhotoThumbnail } from './PhotoThumbnail';

type TileProps = {
  label: string;
  icon: IconName;
  isBusy: boolean;
  style: StyleProp<ViewStyle>;
  onPress(): void;
};

function CaptureTile({ label, icon, isBusy, style, onPress }: TileProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.captureTile, { borderColor: colors.tintBorder }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} size={24} />
      )}
      <AppText variant="captionStrong" color="accent" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** Thumbnails with capture, crop, viewer, replace and delete, for receipts and squawks. */
export function PhotoStrip(props: PhotoCaptureOptions): ReactNode {
  const { owner } = props;
  const labels = PHOTO_LABELS[owner.kind];
  const { isStacked } = useWindowLayout();
  const query = usePhotos(owner.id);
  const { capturePhoto, isPending } = usePhotoCapture(props);
  const openViewer = usePhotoViewer(owner, capturePhoto);

  const photos = query.data;
  if (!photos) return <LoadState query={query} />;
  const isEmpty = photos.length === 0;
  const cellStyle = [styles.cell, (isEmpty || isStacked) && styles.halfCell];
  const tileStyle = isEmpty ? styles.shortTile : styles.tile;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={cellStyle}>
          <Touchable
            aria-label={`${labels.item} ${index + 1}`}
            onPress={() => openViewer(photos, photo)}
            style={styles.tile}
          >
            <PhotoThumbnail photo={photo} isLarge />
          </Touchable>
        </View>
      ))}
      <View style={cellStyle}>
        <CaptureTile
          label={isEmpty ? labels.captureFirst : labels.captureNext}
          icon="camera-outline"
          isBusy={isPending}
          style={tileStyle}
          onPress={() => capturePhoto('camera')}
        />
      </View>
      <View style={cellStyle}>
        <CaptureTile
          label="Photo library"
          icon="images-outline"
          isBusy={isPending}
          style={tileStyle}
          onPress={() => capturePhoto('library')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  halfCell: { width: '50%' },
  tile: { flexGrow: 1, minHeight: 120 },
  shortTile: { flexGrow: 1, minHeight: 84 },
  captureTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.input,
  },
});
