import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Chip } from '@app/components/Chip';
import { CollapsibleNote } from '@app/components/CollapsibleNote';
import { Icon } from '@app/components/Icon';
import { PhotoImage } from '@app/components/PhotoImage';
import { Touchable } from '@app/components/Touchable';
import { PhotoThumbnails } from '@app/features/photos/components/PhotoThumbnails';
import { PhotoViewer } from '@app/features/photos/components/PhotoViewer';
import { useAddItemPhotos } from '@app/features/photos/hooks/useAddItemPhotos';
import { useFormatter } from '@app/hooks/useFormatter';
import { getPhotoPath } from '@app/services/paths';
import { useServices } from '@app/services/ServicesContext';
import { getTint, RADII, SIZES, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import type { Item } from '@data/schema';
import { joinDetails } from '@data/text';

import { useItemSummary } from '../hooks/useItemSummary';

/** An item's photos and fields, at the top of its detail screen. */
export function ItemOverview({ item }: { item: Item }): ReactElement {
  const palette = usePalette();
  const { files } = useServices();
  const { formatMoney, formatNumber } = useFormatter();
  const { categoryName } = useItemSummary(item);
  const { choosePhotoSource, overlay } = useAddItemPhotos(item);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const [cover] = item.photos;
  const details = [
    categoryName,
    item.storageLocation,
    `${formatNumber(item.totalQty)}\u00a0owned`,
    item.replacementValue !== undefined &&
      `${formatMoney(item.replacementValue)}\u00a0each`,
  ];

  return (
    <>
      <View style={[styles.card, { backgroundColor: palette.surface }]}>
        {cover ? (
          <Touchable aria-label="View photos" onPress={() => setViewerIndex(0)}>
            <PhotoImage
              path={getPhotoPath(files, cover.fileUri)}
              iconSize={40}
              style={styles.cover}
            />
          </Touchable>
        ) : (
          <Touchable
            onPress={choosePhotoSource}
            style={[
              styles.emptyCover,
              { backgroundColor: getTint(palette, 'accent') },
            ]}
          >
            <Icon name="camera-plus-outline" size={32} color="accent" />
            <AppText variant="label" color="accent">
              Add a photo
            </AppText>
          </Touchable>
        )}
        <View style={styles.details}>
          {item.photos.length > 1 && (
            <PhotoThumbnails
              photos={item.photos}
              size={SIZES.thumbnail}
              onSelect={setViewerIndex}
            />
          )}
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {item.name}
            </AppText>
            <AppText variant="callout" color="textSecondary">
              {joinDetails(details)}
            </AppText>
          </View>
          {item.tags.length > 0 && (
            <View style={styles.tags}>
              {item.tags.map(tag => (
                <Chip key={tag} label={tag} />
              ))}
            </View>
          )}
          {item.notes !== '' && <CollapsibleNote text={item.notes} />}
        </View>
      </View>
      {overlay}
      {viewerIndex !== undefined && (
        <PhotoViewer
          photos={item.photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, borderRadius: RADII.card, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 1.6 },
  emptyCover: {
    minHeight: 128,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  details: { gap: SPACING.md, padding: SPACING.lg },
  heading: { gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
