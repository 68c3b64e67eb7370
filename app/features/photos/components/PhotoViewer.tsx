import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconButton } from '@app/components/IconButton';
import { TextField } from '@app/components/TextField';
import { useFormatter } from '@app/hooks/useFormatter';
import { getPhotoPath } from '@app/services/paths';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/tokens';
import { type Photo, photoSchema } from '@data/schema';

import type { PhotoDraft } from '../hooks/usePhotoDraft';
import { FullScreenModal } from './FullScreenModal';
import { PhotoGallery } from './PhotoGallery';

function getCaptionError({ caption }: Photo): string | undefined {
  return photoSchema.shape.caption.safeParse(caption).error?.issues[0]?.message;
}

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
  /** Enables editing. Without it, `photos` are stored and read-only. */
  draft?: PhotoDraft;
  canChooseCover?: boolean;
}

export function PhotoViewer({
  photos,
  initialIndex,
  onClose,
  draft,
  canChooseCover = false,
}: PhotoViewerProps): ReactElement | null {
  const { files, dialogs, triggerHaptic } = useServices();
  const formatter = useFormatter();
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const index = Math.min(pageIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) {
    return null;
  }

  function showPage(newIndex: number): void {
    setPageIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  /** Stays open on an invalid caption, which the editor could not show beside its field. */
  function closeViewer(): void {
    const invalidIndex = photos.findIndex(getCaptionError);
    if (invalidIndex === -1) {
      onClose();
    } else {
      triggerHaptic('warning');
      showPage(invalidIndex);
    }
  }

  async function deletePhoto(photoId: string): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this photo?',
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    draft?.removePhoto(photoId);
    if (photos.length === 1) {
      onClose();
    } else {
      showPage(Math.min(index, photos.length - 2));
    }
  }

  const footer = (
    <>
      <View style={styles.pager}>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
        )}
        <View style={styles.details}>
          {!draft && photo.caption ? (
            <AppText style={styles.centered}>{photo.caption}</AppText>
          ) : null}
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.centered}
          >
            Added {formatter.formatTimestamp(photo.takenAt)}
          </AppText>
        </View>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            isDisabled={index === photos.length - 1}
            onPress={() => showPage(index + 1)}
          />
        )}
      </View>
      {draft && (
        <GroupedSection>
          <TextField
            label="Caption"
            placeholder="Type or dictate"
            returnKeyType="done"
            value={photo.caption ?? ''}
            error={getCaptionError(photo)}
            onChangeText={caption => draft.setCaption(photo.id, caption)}
          />
        </GroupedSection>
      )}
      {draft && canChooseCover && photos.length > 1 && (
        <Button
          variant="text"
          icon={index === 0 ? 'star' : 'star-outline'}
          label={index === 0 ? 'Cover photo' : 'Use as cover'}
          isDisabled={index === 0}
          onPress={() => {
            draft.setCover(photo.id);
            showPage(0);
          }}
        />
      )}
    </>
  );

  return (
    <FullScreenModal
      title={`${index + 1} of ${photos.length}`}
      closeLabel="Done"
      onClose={closeViewer}
      headerRight={
        draft && (
          <IconButton
            icon="trash-can-outline"
            label="Delete photo"
            color="danger"
            onPress={() => deletePhoto(photo.id)}
          />
        )
      }
      footer={footer}
    >
      <PhotoGallery
        ref={galleryRef}
        photos={photos}
        initialIndex={initialIndex}
        getPath={
          draft?.getPath ?? (({ fileUri }) => getPhotoPath(files, fileUri))
        }
        onIndexChange={setPageIndex}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm },
  details: { flex: 1, gap: 2 },
  centered: { textAlign: 'center' },
});
