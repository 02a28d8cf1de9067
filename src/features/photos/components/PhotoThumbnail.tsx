import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Photo } from '@/domain/photo';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { usePhotoUris } from '../hooks/use-photo-uris';

type Props = {
  photo: Pick<Photo, 'id'>;
  /** Fills its parent, as a page of PhotoStrip does. The default is the size for a list row. */
  isLarge?: boolean;
};

/** Decodes only the small file. A photo whose file is gone shows as missing. */
export function PhotoThumbnail({ photo, isLarge }: Props): ReactNode {
  const colors = useColors();
  const uris = usePhotoUris(photo.id);
  const isMissing = uris === null;
  return (
    <View
      role="img"
      aria-label={isMissing ? 'Photo missing' : 'Photo'}
      style={[
        styles.frame,
        isLarge ? styles.large : styles.small,
        {
          backgroundColor: isMissing ? colors.dangerTint : colors.inset,
          borderColor: colors.border,
        },
      ]}
    >
      {uris && (
        <Image
          accessibilityLabel=""
          source={uris.thumbnailUri}
          recyclingKey={photo.id}
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isMissing && <Icon name="alert-circle-outline" color="danger" size={isLarge ? 26 : 20} />}
      {isMissing && isLarge && (
        <AppText variant="captionStrong" color="danger" align="center">
          Photo missing
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, overflow: 'hidden' },
  small: { width: 36, height: 44, borderRadius: 8 },
  large: { flexGrow: 1, gap: spacing.xs, padding: spacing.xs, borderRadius: radii.input },
});
