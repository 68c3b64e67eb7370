import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Image } from 'expo-image';

import { useServices } from '@app/services/ServicesContext';
import { getTint } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { Icon, type IconName } from './Icon';

interface PhotoImageProps {
  /** Without a path, a tinted tile with `placeholderIcon` is shown. */
  path: string | undefined;
  placeholderIcon?: IconName;
  iconSize?: number;
  contentFit?: 'cover' | 'contain';
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function PhotoImage({
  path,
  placeholderIcon = 'party-popper',
  iconSize = 24,
  contentFit = 'cover',
  style,
}: PhotoImageProps): ReactElement {
  const palette = usePalette();
  const { files } = useServices();
  // A path, not a flag, because a recycled row keeps its state.
  const [unreadablePath, setUnreadablePath] = useState<string>();

  function renderContent(): ReactElement {
    if (path === undefined) {
      return <Icon name={placeholderIcon} size={iconSize} color="accent" />;
    }
    if (path === unreadablePath) {
      return <Icon name="image-off-outline" size={iconSize} />;
    }
    return (
      <Image
        testID="photo"
        accessibilityLabel=""
        source={{ uri: files.getUri(path) }}
        recyclingKey={path}
        // A disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        enforceEarlyResizing
        contentFit={contentFit}
        onError={() => setUnreadablePath(path)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: getTint(palette, 'accent') },
        style,
      ]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
