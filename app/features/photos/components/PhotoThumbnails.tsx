import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@app/components/Thumbnail';
import { Touchable } from '@app/components/Touchable';
import { RADII, SPACING } from '@app/theme/tokens';
import type { Photo } from '@data/schema';

interface PhotoThumbnailsProps {
  photos: Photo[];
  size: number;
  onSelect: (index: number) => void;
}

/** Stored photos as a wrapping row of buttons. */
export function PhotoThumbnails({
  photos,
  size,
  onSelect,
}: PhotoThumbnailsProps): ReactElement {
  return (
    <View style={styles.photos}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`View photo ${index + 1}`}
          onPress={() => onSelect(index)}
          style={styles.photo}
        >
          <Thumbnail fileUri={photo.fileUri} size={size} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  photo: { borderRadius: RADII.control },
});
