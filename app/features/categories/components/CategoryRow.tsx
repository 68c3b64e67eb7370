import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { type CellPosition, GroupedCell } from '@app/components/GroupedCell';
import { GroupedRow } from '@app/components/GroupedRow';
import { IconButton } from '@app/components/IconButton';
import { useFormatter } from '@app/hooks/useFormatter';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';
import { moveCategory } from '@data/categories/editing';
import type { Category } from '@data/schema';

import { selectItemCountByCategoryId } from '../selectors';

interface CategoryRowProps extends CellPosition {
  category: Category;
}

export function CategoryRow({
  category,
  isFirst,
  isLast,
}: CategoryRowProps): ReactElement {
  const { id: categoryId, name } = category;
  const navigation = useNavigation();
  const applyRuleAction = useRuleAction();
  const { triggerHaptic } = useServices();
  const { formatCount } = useFormatter();
  const itemCount = useAppSelector(state =>
    selectItemCountByCategoryId(state).get(categoryId),
  );

  function moveRow(offset: -1 | 1): void {
    triggerHaptic('selection');
    applyRuleAction(moveCategory, { categoryId, offset }, 'Not moved');
  }

  return (
    <GroupedCell isFirst={isFirst} isLast={isLast}>
      <GroupedRow
        isProminent
        title={name}
        subtitle={itemCount ? formatCount(itemCount, 'item') : 'No items'}
        onPress={() => navigation.navigate('CategoryEditor', { categoryId })}
        trailing={
          <>
            <IconButton
              icon="arrow-up"
              size={22}
              label={`Move ${name} up`}
              isDisabled={isFirst}
              onPress={() => moveRow(-1)}
            />
            <IconButton
              icon="arrow-down"
              size={22}
              label={`Move ${name} down`}
              isDisabled={isLast}
              onPress={() => moveRow(1)}
            />
          </>
        }
      />
    </GroupedCell>
  );
}
