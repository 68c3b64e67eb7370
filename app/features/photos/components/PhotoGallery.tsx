import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type Size,
} from 'react-native-zoom-toolkit';

import { EmptyState } from '@app/components/EmptyState';
import { useServices } from '@app/services/ServicesContext';
import type { Photo } from '@data/schema';

interface GalleryPageProps {
  photo: Photo;
  path: string;
  containerSize: Size<number>;
}

function GalleryPage({
  photo,
  path,
  containerSize,
}: GalleryPageProps): ReactElement {
  const { files } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isUnreadable) {
    return (
      <View style={containerSize}>
        <EmptyState
          icon="image-off-outline"
          tone="textSecondary"
          title="Photo unavailable"
          message="Its file isn’t on this phone."
        />
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel={photo.caption ?? 'Photo'}
      source={{ uri: files.getUri(path) }}
      cachePolicy="memory"
      // Keeps every pixel for zooming.
      allowDownscaling={false}
      onError={() => setIsUnreadable(true)}
      style={fitContainer(photo.width / photo.height, containerSize)}
    />
  );
}

interface PhotoGalleryProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  getPath: (photo: Photo) => string;
  onIndexChange: (index: number) => void;
}

/** Pages and zooms. It fills its parent. */
export function PhotoGallery({
  ref,
  photos,
  initialIndex,
  getPath,
  onIndexChange,
}: PhotoGalleryProps): ReactElement {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      <Gallery
        ref={ref}
        data={photos}
        initialIndex={initialIndex}
        // A decoded photo takes up to 17 MB.
        windowSize={3}
        keyExtractor={photo => photo.id}
        renderItem={photo => (
          <GalleryPage
            photo={photo}
            path={getPath(photo)}
            containerSize={containerSize}
          />
        )}
        onIndexChange={onIndexChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
