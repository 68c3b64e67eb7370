import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Chip } from '@app/components/Chip';
import { GroupedSection } from '@app/components/GroupedSection';
import { Icon, type IconName } from '@app/components/Icon';
import { PhotoImage } from '@app/components/PhotoImage';
import { Touchable, type TouchableProps } from '@app/components/Touchable';
import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { COMPACT_FONT_SCALE, getTint, RADII, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import { LIMITS } from '@data/limits';

import type { PhotoDraft } from '../hooks/usePhotoDraft';
import { PhotoImporterStatus } from './PhotoImporterStatus';
import { PhotoViewer } from './PhotoViewer';

const MAX_TILE_SIZE = 80;

function Tile(props: TouchableProps): ReactElement {
  const palette = usePalette();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.cell, { width: isNarrow ? '33.3%' : '25%' }]}>
      <Touchable
        {...props}
        style={[styles.tile, { backgroundColor: getTint(palette, 'accent') }]}
      />
    </View>
  );
}

interface SourceTileProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function SourceTile({
  icon,
  label,
  isDisabled,
  onPress,
}: SourceTileProps): ReactElement {
  return (
    <Tile aria-label={label} disabled={isDisabled} onPress={onPress}>
      <Icon name={icon} color="accent" />
      <AppText
        variant="chip"
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Tile>
  );
}

interface PhotoStripProps {
  draft: PhotoDraft;
  /** For an item, whose first photo is its cover. */
  canChooseCover?: boolean;
}

/** An editor's Photos section. The tiles wrap, so Camera and Library stay in view. */
export function PhotoStrip({
  draft,
  canChooseCover = false,
}: PhotoStripProps): ReactElement {
  const { photos, importer, isBusy } = draft;
  const [viewerIndex, setViewerIndex] = useState<number>();
  const isFull = importer.maxCount <= 0;

  return (
    <View>
      <GroupedSection
        title={
          photos.length > 0
            ? `Photos · ${photos.length} of ${LIMITS.photosPerOwner}`
            : 'Photos'
        }
        footer={
          isFull
            ? `The limit is ${LIMITS.photosPerOwner} photos. Delete one to add another.`
            : undefined
        }
      >
        <View style={styles.tiles}>
          {photos.map((photo, index) => (
            <Tile
              key={photo.id}
              aria-label={[`Photo ${index + 1}`, photo.caption]
                .filter(Boolean)
                .join(', ')}
              onPress={() => setViewerIndex(index)}
            >
              <PhotoImage
                path={draft.getPath(photo)}
                style={StyleSheet.absoluteFill}
              />
              {canChooseCover && index === 0 && photos.length > 1 && (
                <View style={styles.coverChip}>
                  <Chip label="Cover" />
                </View>
              )}
            </Tile>
          ))}
          {!isFull && (
            <>
              <SourceTile
                icon="camera-outline"
                label="Camera"
                isDisabled={isBusy}
                onPress={importer.openCamera}
              />
              <SourceTile
                icon="image-outline"
                label="Library"
                isDisabled={isBusy}
                onPress={importer.openLibrary}
              />
            </>
          )}
        </View>
      </GroupedSection>
      <PhotoImporterStatus importer={importer} />
      {viewerIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          draft={draft}
          canChooseCover={canChooseCover}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.md },
  cell: { maxWidth: MAX_TILE_SIZE + SPACING.sm, padding: SPACING.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.control,
  },
  coverChip: { position: 'absolute', bottom: SPACING.xs },
});
