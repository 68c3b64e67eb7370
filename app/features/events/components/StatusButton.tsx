import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@app/components/Button';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import type { EventStatus, RentalEvent } from '@data/schema';

import {
  type EventActionName,
  useEventActions,
} from '../hooks/useEventActions';

const STATUS_ACTIONS: Partial<
  Record<EventStatus, { label: string; name: EventActionName }>
> = {
  draft: { label: 'Start loading', name: 'startLoading' },
  loading: { label: 'Mark delivered', name: 'markDelivered' },
  out: { label: 'Start return', name: 'startReturn' },
  returning: { label: 'Close', name: 'closeEvent' },
};

// The button changes its action in place, so a double tap would take two steps.
const DOUBLE_TAP_INTERVAL_MS = 400;

function waitForDoubleTapInterval(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}

interface StatusButtonProps {
  event: RentalEvent;
  variant: 'filled' | 'tinted' | 'text';
}

/** Moves the event to its next status. A closed event has none. */
export function StatusButton({
  event,
  variant,
}: StatusButtonProps): ReactElement | null {
  const actions = useEventActions(event);
  const { isRunning, runTask } = useExclusiveTask();
  const action = STATUS_ACTIONS[event.status];
  if (!action) {
    return null;
  }

  function runAction(name: EventActionName): void {
    // A typed count is committed when its field loses focus.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
      return;
    }
    runTask(() => Promise.all([actions[name](), waitForDoubleTapInterval()]));
  }

  return (
    <Button
      label={action.label}
      variant={variant}
      isDisabled={isRunning}
      onPress={() => runAction(action.name)}
      style={styles.undimmed}
    />
  );
}

const styles = StyleSheet.create({
  undimmed: { opacity: 1 },
});
