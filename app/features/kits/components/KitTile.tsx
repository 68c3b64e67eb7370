import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { SIZES } from '@app/theme/tokens';

export function KitTile(): ReactElement {
  return <IconTile icon="package-variant-closed" size={SIZES.thumbnail} />;
}
