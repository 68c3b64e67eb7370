import { listEvents } from '@data/records';

import { type RecordLists } from './builders';
import type { FakeServices } from './fakes/createFakeServices';
import { readStoredRecords } from './fakes/storedRecords';
import { press, renderApp } from './renderApp';

/** Starts the app and opens the first of `lists.events`. */
export async function renderEventDetail(lists: RecordLists) {
  const services = await renderApp(lists);
  await press(new RegExp(lists.events[0].name));
  return services;
}

export async function readStoredEvents(services: FakeServices) {
  return listEvents(await readStoredRecords(services));
}
