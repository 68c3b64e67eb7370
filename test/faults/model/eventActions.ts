import { addSelection } from '@app/features/picker/addSelection';
import { selectToday } from '@app/redux/selectors';
import { addDaysToDate } from '@data/dates';
import {
  closeEvent,
  listEventConditionRecords,
  reopenEvent,
} from '@data/events/closing';
import { getUncountedQty, RETURN_CONDITIONS } from '@data/events/counts';
import { createEvent, deleteEvent, updateEvent } from '@data/events/editing';
import {
  loadAllLines,
  markDelivered,
  returnToLoading,
  setLoadedQty,
  startLoading,
} from '@data/events/loading';
import {
  getPlannedEntries,
  removeLine,
  setLineQty,
} from '@data/events/packing';
import {
  countCondition,
  countRestAsGood,
  saveReturnEntry,
  startReturn,
} from '@data/events/returns';
import { undoCounts } from '@data/events/undo';
import { expandKit } from '@data/kits/entries';
import { findEvent, listEvents } from '@data/records';
import type { EventStatus, RentalEvent } from '@data/schema';

import {
  type Action,
  type ActionContext,
  editPhotos,
  pickEntries,
  submitRule,
} from './actionContext';
import { NAMES } from './inventoryActions';

const UPCOMING: EventStatus[] = ['draft', 'loading'];
const OUT: EventStatus[] = ['out', 'returning'];
const ANY_STATUS: EventStatus[] = [...UPCOMING, ...OUT, 'closed'];

/** Mostly targets an event in `statuses`, and sometimes one that must be refused. */
function createEventAction(
  weight: number,
  statuses: EventStatus[],
  run: (
    context: ActionContext,
    event: RentalEvent,
  ) => Promise<string> | undefined,
): Action {
  return {
    weight,
    run(context) {
      const { random, records } = context;
      const targetStatuses = random.isChosen(97) ? statuses : ANY_STATUS;
      const event = random.pickValue(
        listEvents(records).filter(({ status }) =>
          targetStatuses.includes(status),
        ),
      );
      return event && run(context, event);
    },
  };
}

function createLineAction(
  weight: number,
  statuses: EventStatus[],
  rule,
  createInput?,
): Action {
  return createEventAction(weight, statuses, (context, event) => {
    const line = context.random.pickValue(event.lines);
    return (
      line &&
      submitRule(context, rule, {
        eventId: event.id,
        lineId: line.id,
        ...createInput?.(context, line),
      })
    );
  });
}

/** A status change dismisses the Undo toast. */
function createStatusAction(
  weight: number,
  statuses: EventStatus[],
  rule,
  countStates?,
): Action {
  return createEventAction(weight, statuses, (context, event) => {
    context.screenState.undoInput = undefined;
    countStates?.(context, event);
    return submitRule(context, rule, { eventId: event.id });
  });
}

function createUndoableAction(
  weight: number,
  statuses: EventStatus[],
  rule,
): Action {
  return createEventAction(
    weight,
    statuses,
    ({ simulation, screenState }, eventBefore) => {
      const status = simulation.applyRule(rule, { eventId: eventBefore.id });
      const eventAfter = findEvent(simulation.getRecords(), eventBefore.id);
      screenState.undoInput = { eventBefore, eventAfter };
      return status;
    },
  );
}

function createEventValues({ random, simulation }: ActionContext) {
  const startDate = addDaysToDate(
    selectToday(simulation.store.getState()),
    random.getInteger(-2, 5),
  );
  return {
    name: random.pickValue(NAMES),
    customerName: random.pickValue(['', 'Ana']),
    customerContact: '',
    venue: '',
    notes: '',
    startDate,
    endDate: addDaysToDate(startDate, random.pickValue([0, 0, 1, 2, 365, 366])),
  };
}

function submitNewEvent(context: ActionContext, entries) {
  const eventId = context.simulation.services.createId();
  return submitRule(context, createEvent, {
    eventId,
    values: createEventValues(context),
    entries,
  });
}

function createReturnEntry(context: ActionContext, line) {
  const { random } = context;
  const damagedQty = random.getInteger(0, line.qty);
  const missingQty = random.getInteger(0, line.qty - damagedQty);
  const dirtyQty = line.qty - damagedQty - missingQty;
  return {
    counts: random.isChosen(80)
      ? { goodQty: 0, dirtyQty, damagedQty, missingQty }
      : { goodQty: 0, dirtyQty: 0, damagedQty: 0, missingQty: 0 },
    returnNote: random.pickValue(['', 'Chipped']),
    photos: editPhotos(line.photos, context),
  };
}

function countReopenStates(
  { records, countState }: ActionContext,
  event: RentalEvent,
) {
  if (event.status !== 'closed') {
    return;
  }
  if (
    listEventConditionRecords(records, event.id).some(
      record => record.writtenOffQty > 0,
    )
  ) {
    countState('reopenAfterWriteOff');
  }
  if (event.lines.some(line => !records.items[line.itemId])) {
    countState('reopenWithDeletedItem');
  }
}

function countCloseStates(
  { records, countState }: ActionContext,
  event: RentalEvent,
) {
  const isClosable =
    event.status === 'returning' &&
    event.lines.every(line => getUncountedQty(line) === 0);
  if (
    isClosable &&
    listEventConditionRecords(records, event.id).some(
      record => record.resolvedQty > 0,
    )
  ) {
    countState('closeAgainAfterRepair');
  }
  if (isClosable && event.lines.some(line => line.qty === 0)) {
    countState('closeWithUnsentLine');
  }
}

export const EVENT_ACTIONS: Record<string, Action> = {
  createEvent: {
    weight: 4,
    run(context) {
      const entries = pickEntries(context);
      return entries.length > 0 ? submitNewEvent(context, entries) : undefined;
    },
  },
  repeatEvent: createEventAction(1, ANY_STATUS, (context, event) =>
    submitNewEvent(
      context,
      getPlannedEntries(event, context.records.items).entries,
    ),
  ),
  updateEvent: createEventAction(1, ANY_STATUS, (context, event) =>
    submitRule(context, updateEvent, {
      eventId: event.id,
      values: createEventValues(context),
    }),
  ),
  deleteEvent: createStatusAction(1, ANY_STATUS, deleteEvent),
  addSelection: createEventAction(2, UPCOMING, (context, baseEvent) => {
    const kit = context.random.pickValue([
      undefined,
      ...Object.values(context.records.kits),
    ]);
    const entries = kit
      ? expandKit(kit, context.records.items).entries
      : pickEntries(context);
    return submitRule(context, addSelection, { baseEvent, entries });
  }),
  setLineQty: createLineAction(2, UPCOMING, setLineQty, ({ random }) => ({
    qty: random.getInteger(0, 8),
  })),
  removeLine: createLineAction(1, UPCOMING, removeLine),
  startLoading: createStatusAction(12, ['draft'], startLoading),
  setLoadedQty: createLineAction(
    8,
    ['loading'],
    setLoadedQty,
    ({ random }, line) => ({
      loadedQty: random.getInteger(0, line.qty + 1),
    }),
  ),
  loadAllLines: createUndoableAction(8, ['loading'], loadAllLines),
  markDelivered: createStatusAction(14, ['loading'], markDelivered),
  returnToLoading: createStatusAction(2, OUT, returnToLoading),
  startReturn: createStatusAction(2, ['out'], startReturn),
  countCondition: createLineAction(8, OUT, countCondition, ({ random }) => ({
    condition: random.pickValue(RETURN_CONDITIONS),
  })),
  saveReturnEntry: createLineAction(
    10,
    OUT,
    saveReturnEntry,
    createReturnEntry,
  ),
  countRestAsGood: createUndoableAction(7, OUT, countRestAsGood),
  undoCounts: {
    weight: 2,
    run: ({ simulation, screenState: { undoInput } }) =>
      undoInput && simulation.applyRule(undoCounts, undoInput),
  },
  closeEvent: createStatusAction(
    16,
    ['returning'],
    closeEvent,
    countCloseStates,
  ),
  reopenEvent: createStatusAction(
    6,
    ['closed'],
    reopenEvent,
    countReopenStates,
  ),
};
