import {
  buildConditionRecord,
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildKit,
  buildLine,
} from '@test/builders';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { readStoredRecords } from '@test/fakes/storedRecords';
import { chooseMenuAction, openTab, press } from '@test/renderApp';

export const arch = buildItem({ name: 'White arch', totalQty: 9 });
const wedding = buildEvent({
  name: 'Garden wedding',
  status: 'loading',
  lines: [buildLine(arch, { qty: 2 })],
});
export const party = buildEvent({
  name: 'Graduation party',
  status: 'returning',
  startDate: '2027-05-31',
  lines: [buildDeliveredLine(arch, { qty: 2, goodQty: 1, missingQty: 1 })],
});
export const LISTS = {
  items: [arch],
  events: [wedding, party],
  conditionRecords: [buildConditionRecord(arch, { qty: 3 })],
  kits: [buildKit({ entries: [{ itemId: arch.id, qty: 1 }] })],
};

/** The tab and the buttons that lead to each screen. `menu` is a More actions entry. */
const ROUTES = {
  'Event detail': { tab: 'Events', buttons: [/Garden wedding/] },
  'Event editor': {
    tab: 'Events',
    buttons: [/Garden wedding/],
    menu: 'Edit details',
  },
  'Repeat event': {
    tab: 'Events',
    buttons: [/Garden wedding/],
    menu: 'Repeat on new dates',
  },
  'Save as kit': {
    tab: 'Events',
    buttons: [/Garden wedding/],
    menu: 'Save as kit',
  },
  'PDF preview': { tab: 'Events', buttons: [/Garden wedding/, 'Export PDF'] },
  'Return entry': {
    tab: 'Events',
    buttons: [/Graduation party/, /^White arch/],
  },
  'Item detail': { tab: 'Inventory', buttons: [/White arch/] },
  'Item editor': { tab: 'Inventory', buttons: [/White arch/, 'Edit'] },
  'New item': { tab: 'Inventory', buttons: ['New item'] },
  'Report damage': {
    tab: 'Inventory',
    buttons: [/White arch/],
    menu: 'Report damage',
  },
  'Mark repaired': {
    tab: 'Inventory',
    buttons: [/Needs attention/, /White arch/],
  },
  'Kit editor': { tab: 'Settings', buttons: [/^Kits/, /Ceremony/] },
  'Category editor': { tab: 'Settings', buttons: [/^Categories/, /^Arches/] },
  'Business editor': { tab: 'Settings', buttons: [/business/i] },
  Spreadsheets: { tab: 'Settings', buttons: [/^Spreadsheets/] },
};

export async function openScreen(screenName: keyof typeof ROUTES) {
  const { tab, buttons, menu } = ROUTES[screenName];
  await openTab(tab);
  for (const name of buttons) {
    await press(name);
  }
  if (menu) {
    await press('More actions');
    await chooseMenuAction(menu);
  }
}

export async function readStoredLoadedQty(services: FakeServices) {
  const { openEvents } = await readStoredRecords(services);
  return openEvents[wedding.id].lines[0].loadedQty;
}
