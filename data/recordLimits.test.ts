import {
  buildEvent,
  buildItem,
  buildLine,
  buildPhoto,
  buildRecords,
} from '@test/builders';
import { buildManyItems } from '@test/fixtures/storageRecords';

import { LIMITS } from './limits';
import { getPhotoFileChanges } from './photoReferences';
import {
  ALWAYS_FITTING_LINE_COUNT,
  getChangeLimitError,
  getRecordsLimitError,
} from './recordLimits';
import { applyChanges } from './records';

const buildList = (length, build) => Array.from({ length }, () => build());

function getError(records, changes) {
  return getChangeLimitError(
    records,
    changes,
    getPhotoFileChanges(records, changes),
  );
}

/** Each line's note takes 6,000 bytes in 2,000 characters. */
function buildLongEvent(lineCount) {
  return buildEvent({
    lines: buildList(lineCount, () =>
      buildLine(buildItem(), { returnNote: '花'.repeat(2_000) }),
    ),
  });
}

describe.each([
  [
    '20,000 items',
    () => ({ items: buildManyItems(LIMITS.itemCount - 1) }),
    () => ({ items: { upsert: [buildItem()] } }),
  ],
  [
    '10,000 events',
    () => ({ events: buildList(LIMITS.eventCount - 1, buildEvent) }),
    () => ({ events: { upsert: [buildEvent()] } }),
  ],
  [
    '60,000 photos',
    () => ({
      items: [
        buildItem({ photos: buildList(LIMITS.photoCount - 1, buildPhoto) }),
      ],
    }),
    () => ({ items: { upsert: [buildItem({ photos: [buildPhoto()] })] } }),
  ],
])('the limit of %s', (limitText, buildLists, buildAddition) => {
  const recordsBelowLimit = buildRecords(buildLists());
  const recordsAtLimit = applyChanges(recordsBelowLimit, buildAddition());

  test('can be reached', () => {
    expect(getError(recordsBelowLimit, buildAddition())).toBeUndefined();
    expect(getRecordsLimitError(recordsAtLimit)).toBeUndefined();
  });

  test('cannot be passed', () => {
    expect(getError(recordsAtLimit, buildAddition())).toContain(limitText);
    expect(
      getRecordsLimitError(applyChanges(recordsAtLimit, buildAddition())),
    ).toContain(limitText);
  });

  test('does not block an edit', () => {
    const addition = buildAddition();

    expect(
      getError(applyChanges(recordsAtLimit, addition), addition),
    ).toBeUndefined();
  });
});

test.each([
  [230, undefined],
  [250, expect.stringContaining('1.5 MB')],
])(
  'measures an event of %i long notes in bytes',
  (lineCount, expectedError) => {
    const changes = { events: { upsert: [buildLongEvent(lineCount)] } };

    expect(getError(buildRecords(), changes)).toEqual(expectedError);
  },
);

test('an oversized event may shrink', () => {
  const event = buildLongEvent(280);
  const changes = {
    events: { upsert: [{ ...event, lines: event.lines.slice(1) }] },
  };

  expect(getError(buildRecords({ events: [event] }), changes)).toBeUndefined();
});

test('checking a line update enumerates no collection', () => {
  const event = buildEvent({ lines: [buildLine(buildItem())] });
  const ownKeys = jest.fn(() => []);
  const records = {
    ...buildRecords({ events: [event] }),
    items: new Proxy({}, { ownKeys }),
    closedEvents: new Proxy({}, { ownKeys }),
  };

  getError(records, { events: { upsert: [event] } });

  expect(ownKeys).not.toHaveBeenCalled();
});

test('the largest event that skips the size check fits in a row', () => {
  // A control character has the longest JSON encoding: six bytes.
  const createText = length => '\u0001'.repeat(length);
  const id = 'x'.repeat(64);
  const photo = buildPhoto({
    id,
    fileUri: 'x'.repeat(100),
    caption: createText(LIMITS.nameLength),
  });
  const line = buildLine(
    buildItem({ id, name: createText(LIMITS.nameLength) }),
    {
      id,
      returnNote: createText(LIMITS.noteLength),
      photos: Array(LIMITS.photosPerOwner).fill(photo),
    },
  );
  const event = buildEvent({
    notes: createText(LIMITS.noteLength),
    lines: Array(ALWAYS_FITTING_LINE_COUNT).fill(line),
  });

  expect(Buffer.byteLength(JSON.stringify(event))).toBeLessThan(
    LIMITS.recordBytes,
  );
});
