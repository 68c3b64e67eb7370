import { screen } from '@testing-library/react-native';

import { buildEvent, buildItem, buildLine } from '@test/builders';
import { renderEventDetail } from '@test/eventScreens';
import { press } from '@test/renderApp';

import * as eventProgress from '../eventProgress';
import * as lineHook from '../hooks/useLine';

const items = Array.from({ length: 300 }, (_, index) =>
  buildItem({ name: `Piece ${index}` }),
);

function renderLongEvent(status, loadedQty) {
  const lines = items.map((item, index) =>
    buildLine(item, { id: `line-${index}`, loadedQty }),
  );
  return renderEventDetail({
    items,
    events: [
      buildEvent({ status, lines }),
      buildEvent({ name: 'Other event' }),
    ],
  });
}

// Every checklist row calls `useLine` when it renders.
async function listRenderedLineIds(action) {
  const useLineSpy = jest.spyOn(lineHook, 'useLine');
  await action();
  const lineIds = useLineSpy.mock.calls.map(([{ lineId }]) => lineId);
  useLineSpy.mockRestore();
  return lineIds;
}

test('a 300-line checklist mounts only the rows near the viewport', async () => {
  await renderLongEvent('loading', 0);

  expect(screen.getAllByText(/^Piece \d+$/).length).toBeLessThan(60);
});

test('a tick re-renders only its own row', async () => {
  await renderLongEvent('loading', 0);

  expect(
    await listRenderedLineIds(() => press(/^Piece 2\b/, 'checkbox')),
  ).toEqual(['line-2']);
});

test('a return tap re-renders only its own row', async () => {
  await renderLongEvent('returning', 1);

  expect(await listRenderedLineIds(() => press(/^Good, Piece 2,/))).toEqual([
    'line-2',
  ]);
});

test('a tick updates the progress but not the Events list below it', async () => {
  await renderLongEvent('loading', 0);
  const progressSpy = jest.spyOn(eventProgress, 'getEventProgress');

  await press(/^Piece 2\b/, 'checkbox');

  expect(progressSpy).toHaveBeenCalledTimes(1);
});

test('a tick writes one row', async () => {
  const services = await renderLongEvent('loading', 0);

  await press(/^Piece 2\b/, 'checkbox');

  expect(services.databases.counters.rowCount).toBe(1);
});
