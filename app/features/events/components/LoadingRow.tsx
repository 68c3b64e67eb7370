import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { QuantityStepper } from '@app/components/QuantityStepper';
import { StepperRow } from '@app/components/StepperRow';
import { ItemThumbnail } from '@app/components/Thumbnail';
import { WashingFlag } from '@app/features/conditions/components/WashingFlag';
import { useFormatter } from '@app/hooks/useFormatter';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { useServices } from '@app/services/ServicesContext';
import { getPlannedQty } from '@data/events/counts';
import { isFullyLoaded, setLoadedQty } from '@data/events/loading';
import type { Formatter } from '@data/formatter';
import type { EventLine } from '@data/schema';

import type { LineDetails } from '../lineSummary';

const TICK_STATES = {
  empty: {
    isChecked: false,
    icon: 'checkbox-blank-circle-outline',
    color: 'textSecondary',
  },
  partial: { isChecked: 'mixed', icon: 'circle-slice-4', color: 'warning' },
  full: { isChecked: true, icon: 'check-circle', color: 'success' },
} as const;

function getTickState(line: EventLine): keyof typeof TICK_STATES {
  if (line.loadedQty === 0) {
    return 'empty';
  }
  return line.loadedQty === getPlannedQty(line) ? 'full' : 'partial';
}

function formatLoadedQty(line: EventLine, { formatNumber }: Formatter): string {
  const plannedQty = getPlannedQty(line);
  if (line.qty === 0) {
    return 'Not sent';
  }
  if (plannedQty === 1) {
    return isFullyLoaded(line) ? 'Loaded' : 'Not loaded';
  }
  return `${formatNumber(line.loadedQty)} of ${formatNumber(plannedQty)}`;
}

export function LoadingRow({
  eventId,
  lineId,
  line,
  name,
  item,
  status,
}: LineDetails): ReactElement {
  const applyRuleAction = useRuleAction();
  const { triggerHaptic } = useServices();
  const caption = formatLoadedQty(line, useFormatter());
  const tickScale = useSharedValue(1);
  const tickStyle = useAnimatedStyle(() => ({
    transform: [{ scale: tickScale.get() }],
  }));
  const tick = TICK_STATES[getTickState(line)];
  const isEditable = status === 'loading';

  function changeLoadedQty(loadedQty: number): void {
    triggerHaptic('selection');
    applyRuleAction(setLoadedQty, { eventId, lineId, loadedQty }, 'Not loaded');
  }

  function toggleLine(): void {
    // Reanimated skips the animation when the system asks for reduced motion.
    tickScale.set(
      withSequence(
        withTiming(1.25, { duration: 80 }),
        withTiming(1, { duration: 140 }),
      ),
    );
    changeLoadedQty(isFullyLoaded(line) ? 0 : line.qty);
  }

  return (
    <StepperRow
      name={name}
      picture={<ItemThumbnail item={item} />}
      touchableProps={
        isEditable
          ? {
              role: 'checkbox',
              'aria-checked': tick.isChecked,
              onPress: toggleLine,
            }
          : undefined
      }
      leading={
        status !== 'draft' && (
          <Animated.View style={tickStyle}>
            <Icon name={tick.icon} size={28} color={tick.color} />
          </Animated.View>
        )
      }
      stepper={
        isEditable &&
        line.qty > 1 && (
          <QuantityStepper
            key={lineId}
            commitsOnBlur
            label={`${name} loaded`}
            value={line.loadedQty}
            max={line.qty}
            onChange={changeLoadedQty}
          />
        )
      }
      caption={
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      }
    >
      {(isEditable || status === 'draft') && (
        <WashingFlag itemId={line.itemId} />
      )}
    </StepperRow>
  );
}
