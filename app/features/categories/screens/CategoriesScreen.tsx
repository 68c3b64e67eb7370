import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { getCellPosition } from '@app/components/GroupedCell';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/Screen';
import { ScreenList } from '@app/components/ScreenList';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectCategories } from '@app/redux/selectors';
import { SPACING } from '@app/theme/tokens';

import { CategoryRow } from '../components/CategoryRow';

export function CategoriesScreen({
  navigation,
}: ScreenProps<'Categories'>): ReactElement {
  const categories = useAppSelector(selectCategories);
  return (
    <Screen
      title="Categories"
      headerRight={
        <IconButton
          icon="plus"
          size={28}
          label="New category"
          onPress={() => navigation.navigate('CategoryEditor', {})}
        />
      }
    >
      <ScreenList
        data={categories}
        keyExtractor={category => category.id}
        renderItem={({ item, index }) => (
          <CategoryRow
            category={item}
            {...getCellPosition(index, categories.length)}
          />
        )}
        ListHeaderComponent={
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            Tap a category to rename or delete it. Filters list them in this
            order.
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
