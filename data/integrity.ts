import { getRangeError } from './dates';
import { getCountedQty } from './events/counts';
import { isUpcoming } from './events/status';
import { listPhotoFileNames } from './photoReferences';
import { type BusinessRecords, listEvents } from './records';
import type { EventLine, RentalEvent } from './schema';

interface IntegrityProblem {
  kind: 'brokenReference' | 'invalidValue';
  /** Names the record in the user's words. */
  message: string;
}

type Problems = Generator<IntegrityProblem>;

function createReferenceProblem(message: string): IntegrityProblem {
  return { kind: 'brokenReference', message };
}

function createValueProblem(message: string): IntegrityProblem {
  return { kind: 'invalidValue', message };
}

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

function hasValidCounts(event: RentalEvent, line: EventLine): boolean {
  const countedQty = getCountedQty(line);
  if (line.loadedQty > line.qty) {
    return false;
  }
  if (isUpcoming(event)) {
    return countedQty === 0;
  }
  return event.status === 'closed'
    ? countedQty === line.qty
    : countedQty <= line.qty;
}

function* checkEvent(event: RentalEvent, records: BusinessRecords): Problems {
  const name = `“${event.name}”`;
  const isClosed = event.status === 'closed';
  const wrongCollection = isClosed ? records.openEvents : records.closedEvents;
  if (Object.hasOwn(wrongCollection, event.id)) {
    yield createValueProblem(`${name} is both open and closed.`);
  }
  if (getRangeError(event)) {
    yield createValueProblem(`${name} has impossible dates.`);
  }
  if (
    hasDuplicates(event.lines.map(line => line.id)) ||
    hasDuplicates(event.lines.map(line => line.itemId))
  ) {
    yield createValueProblem(`${name} lists an item twice.`);
  }
  // A Returning event may have been closed, lost an item, and been reopened.
  const allowsDeletedItems = isClosed || event.status === 'returning';
  for (const line of event.lines) {
    if (!allowsDeletedItems && !Object.hasOwn(records.items, line.itemId)) {
      yield createReferenceProblem(
        `${name} lists “${line.itemName}”, which isn’t in the inventory.`,
      );
    }
    if (!hasValidCounts(event, line)) {
      yield createValueProblem(
        `The counts of “${line.itemName}” on ${name} don’t add up.`,
      );
    }
  }
}

function* checkInventory(records: BusinessRecords): Problems {
  for (const item of Object.values(records.items)) {
    if (!Object.hasOwn(records.categories, item.categoryId)) {
      yield createReferenceProblem(
        `The category of “${item.name}” is missing.`,
      );
    }
  }
  const categories = Object.values(records.categories);
  if (hasDuplicates(categories.map(({ name }) => name.toLowerCase()))) {
    yield createValueProblem('Two categories have the same name.');
  }
  for (const record of Object.values(records.conditionRecords)) {
    if (!Object.hasOwn(records.items, record.itemId)) {
      yield createReferenceProblem(
        `An item that was counted as ${record.condition} isn’t in the inventory.`,
      );
    }
    if (record.writtenOffQty > record.resolvedQty) {
      yield createValueProblem('The counts of a write-off don’t add up.');
    }
  }
}

function* checkKits(records: BusinessRecords): Problems {
  for (const kit of Object.values(records.kits)) {
    const itemIds = kit.entries.map(entry => entry.itemId);
    if (!itemIds.every(itemId => Object.hasOwn(records.items, itemId))) {
      yield createReferenceProblem(
        `The kit “${kit.name}” lists an item that isn’t in the inventory.`,
      );
    }
    if (hasDuplicates(itemIds)) {
      yield createValueProblem(`The kit “${kit.name}” lists an item twice.`);
    }
  }
}

/** Checks what the schemas cannot: references and invariants across fields. */
export function checkIntegrity(records: BusinessRecords): IntegrityProblem[] {
  const problems = [
    ...checkInventory(records),
    ...listEvents(records).flatMap(event => [...checkEvent(event, records)]),
    ...checkKits(records),
  ];
  // Deleting one owner of a shared file would delete the other's photo.
  if (hasDuplicates(listPhotoFileNames(records))) {
    problems.push(createReferenceProblem('One photo file is used twice.'));
  }
  return problems;
}
