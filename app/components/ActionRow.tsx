import type { ReactElement } from 'react';

import { GroupedRow } from './GroupedRow';

interface ActionRowProps {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

/** A row that acts instead of navigating, such as an editor's red Delete row. */
export function ActionRow({
  label,
  onPress,
  isDestructive = false,
}: ActionRowProps): ReactElement {
  return (
    <GroupedRow
      title={label}
      titleColor={isDestructive ? 'danger' : 'accent'}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
