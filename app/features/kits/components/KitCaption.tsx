import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { StatusText } from '@app/components/StatusText';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { selectItemsById } from '@app/redux/selectors';
import { expandKit } from '@data/kits/entries';
import type { Kit } from '@data/schema';

/** The caption lines below a kit's name: what it adds to an event, and what it skips. */
export function KitCaption({ kit }: { kit: Kit }): ReactElement {
  const { formatNumber } = useFormatter();
  const itemsById = useAppSelector(selectItemsById);
  const { entries, skippedNames } = expandKit(kit, itemsById);
  const contents = entries.map(
    ({ itemId, qty }) =>
      `${formatNumber(qty)}\u00a0×\u00a0${itemsById[itemId]?.name}`,
  );

  return (
    <>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {contents.join(', ') || 'No items'}
      </AppText>
      {skippedNames.length > 0 && (
        <StatusText
          tone="warning"
          icon="archive-outline"
          numberOfLines={3}
          text={`Skipped because archived: ${skippedNames.join(', ')}`}
        />
      )}
    </>
  );
}
