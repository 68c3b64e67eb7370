import type { BusinessRecords } from '@data/records';

import { createPictureFileName } from '../../pictures/catalog';
import { createBusinessRecords } from '../createBusinessRecords';
import { createRandom } from '../random';
import { createEvent, createItem, getTimestamp } from '../recordFactory';
import {
  defineClosedEvents,
  defineOpenEvents,
  type SampleItems,
} from './events';
import { SAMPLE_ITEMS } from './items';

/** Returns Petal & Arch, a small business in a busy week. */
export function createSampleBusiness(today: string): BusinessRecords {
  const { createId } = createRandom(1);
  const context = { today, createId };
  const items = Object.fromEntries(
    Object.entries(SAMPLE_ITEMS).map(([key, definition]) => [
      key,
      createItem(context, definition, getTimestamp(context, -120)),
    ]),
  ) as SampleItems;

  return createBusinessRecords(context, {
    items: Object.values(items),
    events: [...defineOpenEvents(items), ...defineClosedEvents(items)].map(
      definition => createEvent(context, definition),
    ),
    kits: [
      {
        id: createId(),
        name: 'Ceremony for 60',
        entries: [
          { itemId: items.whiteArch.id, qty: 1 },
          { itemId: items.chair.id, qty: 60 },
          { itemId: items.lantern.id, qty: 8 },
          { itemId: items.welcomeSign.id, qty: 1 },
          { itemId: items.sandbag.id, qty: 4 },
        ],
      },
      {
        id: createId(),
        name: 'Toddler party',
        entries: [
          { itemId: items.ballPit.id, qty: 1 },
          { itemId: items.playTent.id, qty: 2 },
          { itemId: items.balloonArch.id, qty: 1 },
          { itemId: items.bunting.id, qty: 3 },
        ],
      },
    ],
    settings: {
      businessName: 'Petal & Arch',
      logoUri: createPictureFileName('logo', createId()),
      lastBackupAt: getTimestamp(context, -9),
    },
  });
}
