import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { type ImageEdit, isImageEdited, NO_IMAGE_EDIT, rotateClockwise } from '@/domain/image-edit';
import type { Photo } from '@/domain/photo';
import { spacing } from '@/theme/metrics';
import { CropArea } from './CropArea';
import { PhotoOverlay } from './PhotoOverlay';

export type CropResult = ImageEdit | 'cancelled';

type Props = { photo: Photo; cancelLabel: string; onClose(result: CropResult): void };

/** Free-form crop and rotation. It opens on the whole picture, which one tap accepts. */
export function CropOverlay({ photo, cancelLabel, onClose }: Props): ReactNode {
  const [edit, setEdit] = useState(NO_IMAGE_EDIT);
  return (
    <PhotoOverlay
      title="Crop"
      startAction={
        <IconButton icon="close" label={cancelLabel} onPress={() => onClose('cancelled')} />
      }
      endAction={
        <IconButton
          icon="arrow-undo-outline"
          label="Reset crop"
          isDisabled={!isImageEdited(edit)}
          onPress={() => setEdit(NO_IMAGE_EDIT)}
        />
      }
      renderContent={(size) => (
        <CropArea
          photo={photo}
          size={size}
          edit={edit}
          onCropChange={(crop) => setEdit((current) => ({ ...current, crop }))}
        />
      )}
      footer={
        <>
          <AppText variant="caption" color="muted" align="center">
            Drag a corner or an edge to crop.
          </AppText>
          <View style={styles.buttons}>
            <Button
              label="Rotate"
              icon="refresh-outline"
              variant="secondary"
              style={styles.button}
              onPress={() => setEdit(rotateClockwise)}
            />
            <Button
              label="Use photo"
              icon="checkmark"
              style={styles.button}
              onPress={() => onClose(edit)}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
