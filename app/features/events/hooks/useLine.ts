import { useAppSelector } from '@app/redux/hooks';
import type { LineInput } from '@data/events/eventRule';
import type { EventLine } from '@data/schema';

import { selectLine } from '../selectors';

/** Subscribes to one line, and not to the other lines of its event. */
export function useLine(target: LineInput): EventLine | undefined {
  return useAppSelector(state => selectLine(state, target));
}
