import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, type Tone } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 30,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.27,
          backgroundColor: getTint(palette, tone),
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.6)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
