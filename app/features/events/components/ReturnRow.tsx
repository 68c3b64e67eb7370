import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '@app/components/AppText';
import { Chip } from '@app/components/Chip';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { Icon } from '@app/components/Icon';
import { StepperRow } from '@app/components/StepperRow';
import { ItemThumbnail } from '@app/components/Thumbnail';
import { useFormatter } from '@app/hooks/useFormatter';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/tokens';
import {
  getConditionQty,
  getCountedQty,
  getUncountedQty,
  RETURN_CONDITIONS,
} from '@data/events/counts';
import { countCondition } from '@data/events/returns';
import type { ReturnCondition } from '@data/schema';
import { joinDetails } from '@data/text';

import type { LineDetails } from '../lineSummary';
import { ConditionButton } from './ConditionButton';

export function ReturnRow({
  eventId,
  lineId,
  line,
  name,
  item,
  status,
}: LineDetails): ReactElement {
  const navigation = useNavigation();
  const applyRuleAction = useRuleAction();
  const { triggerHaptic } = useServices();
  const { formatCount, formatNumber } = useFormatter();

  if (line.qty === 0) {
    return (
      <StepperRow name={name} picture={<ItemThumbnail item={item} />}>
        <AppText variant="caption" color="textSecondary">
          Not sent
        </AppText>
      </StepperRow>
    );
  }

  function countUnits(condition: ReturnCondition): void {
    triggerHaptic('selection');
    applyRuleAction(
      countCondition,
      { eventId, lineId, condition },
      'Not counted',
    );
  }

  const isClosed = status === 'closed';
  const caption = joinDetails([
    !isClosed &&
      `${formatNumber(getCountedQty(line))} of ${formatNumber(line.qty)}`,
    line.photos.length > 0 && formatCount(line.photos.length, 'photo'),
    line.returnNote,
  ]);

  return (
    <>
      <StepperRow
        name={name}
        picture={<ItemThumbnail item={item} />}
        touchableProps={{
          accessibilityHint: 'Opens counts, note and photos',
          onPress: () =>
            navigation.navigate('ReturnEntry', { eventId, lineId }),
        }}
        accessory={
          <>
            {!isClosed && getUncountedQty(line) === 0 && (
              <View role="img" aria-label="Complete">
                <Icon name="check-circle" size={22} color="success" />
              </View>
            )}
            <Icon name="chevron-right" size={20} />
          </>
        }
      >
        {isClosed && (
          <View style={styles.chips}>
            {RETURN_CONDITIONS.filter(
              condition => getConditionQty(line, condition) > 0,
            ).map(condition => (
              <Chip
                key={condition}
                tone={CONDITION_STYLES[condition].tone}
                label={`${formatNumber(getConditionQty(line, condition))} ${condition}`}
              />
            ))}
          </View>
        )}
        {caption !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </StepperRow>
      {!isClosed && (
        <View style={styles.buttons}>
          {RETURN_CONDITIONS.map(condition => (
            <ConditionButton
              key={condition}
              condition={condition}
              itemName={name}
              qty={getConditionQty(line, condition)}
              onPress={() => countUnits(condition)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginVertical: 2,
  },
});
