import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { GroupedCell } from '@app/components/GroupedCell';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { selectPendingByItemId } from '@app/features/conditions/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';

import { selectArchivedItems } from '../selectors';

export function NeedsAttentionLink(): ReactElement | null {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const itemCount = useAppSelector(state => selectPendingByItemId(state).size);
  return itemCount === 0 ? null : (
    <GroupedCell isFirst isLast>
      <GroupedRow
        title="Needs attention"
        value={formatCount(itemCount, 'item')}
        leading={<IconTile icon="flag" tone="warning" />}
        onPress={() => navigation.navigate('NeedsAttention')}
      />
    </GroupedCell>
  );
}

export function ArchivedItemsLink(): ReactElement | null {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const itemCount = useAppSelector(state => selectArchivedItems(state).length);
  return itemCount === 0 ? null : (
    <GroupedSection>
      <GroupedRow
        title="Archived"
        value={formatCount(itemCount, 'item')}
        leading={<IconTile icon="archive-outline" tone="textSecondary" />}
        onPress={() => navigation.navigate('ArchivedItems')}
      />
    </GroupedSection>
  );
}
