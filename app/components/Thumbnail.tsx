import type { ReactElement } from 'react';

import { getPhotoPath } from '@app/services/paths';
import { useServices } from '@app/services/ServicesContext';
import { RADII, SIZES } from '@app/theme/tokens';
import type { Item } from '@data/schema';

import type { IconName } from './Icon';
import { PhotoImage } from './PhotoImage';

interface ThumbnailProps {
  /** The `fileUri` of a stored photo. */
  fileUri: string | undefined;
  size?: number;
  placeholderIcon?: IconName;
  contentFit?: 'cover' | 'contain';
}

export function Thumbnail({
  fileUri,
  size = SIZES.thumbnail,
  placeholderIcon,
  contentFit,
}: ThumbnailProps): ReactElement {
  const { files } = useServices();
  return (
    <PhotoImage
      path={fileUri && getPhotoPath(files, fileUri)}
      placeholderIcon={placeholderIcon}
      contentFit={contentFit}
      iconSize={size / 2}
      style={{ width: size, height: size, borderRadius: RADII.control }}
    />
  );
}

/** Shows the item's cover photo. `item` is absent once it has been deleted. */
export function ItemThumbnail({
  item,
}: {
  item: Item | undefined;
}): ReactElement {
  return <Thumbnail fileUri={item?.photos[0]?.fileUri} />;
}
