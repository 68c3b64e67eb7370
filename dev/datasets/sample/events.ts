import type { Item } from '@data/schema';

import type { EventDefinition } from '../recordFactory';
import type { SAMPLE_ITEMS } from './items';

export type SampleItems = Record<keyof typeof SAMPLE_ITEMS, Item>;

export function defineOpenEvents(items: SampleItems): EventDefinition[] {
  return [
    {
      name: 'Garden wedding',
      customerName: 'Okafor family',
      customerContact: '(555) 010-0142',
      venue: 'Elm Barn',
      status: 'loading',
      dayOffsets: [0, 1],
      notes: 'Deliver by 1 PM through the east gate. The planner is Dana.',
      lines: [
        { item: items.whiteArch, qty: 1, loadedQty: 1 },
        { item: items.chair, qty: 100, loadedQty: 80 },
        { item: items.sofa, qty: 1 },
        { item: items.sandbag, qty: 4, loadedQty: 4 },
        { item: items.lantern, qty: 16, loadedQty: 16 },
        { item: items.pampasVase, qty: 8 },
        { item: items.neonHeart, qty: 1, loadedQty: 1 },
        { item: items.welcomeSign, qty: 1 },
        { item: items.napkin, qty: 120 },
        { item: items.tablecloth, qty: 12, loadedQty: 12 },
      ],
    },
    {
      name: 'First birthday',
      customerName: 'Elsa Lindqvist',
      customerContact: 'elsa@example.com',
      venue: 'Riverside Hall',
      status: 'draft',
      dayOffsets: [8, 8],
      notes: 'Asked for all five plinths. One is waiting for a repair.',
      lines: [
        { item: items.marqueeLetters, qty: 1 },
        { item: items.ballPit, qty: 1 },
        { item: items.balloonArch, qty: 1 },
        { item: items.plinths, qty: 5 },
        { item: items.chair, qty: 24 },
        { item: items.napkin, qty: 24 },
      ],
    },
    {
      name: 'Vineyard engagement',
      customerName: 'Priya Nair',
      customerContact: '(555) 010-0177',
      venue: 'Larkspur Vineyard',
      status: 'draft',
      dayOffsets: [15, 16],
      lines: [
        { item: items.hexagonArch, qty: 1 },
        { item: items.neonHeart, qty: 1 },
        { item: items.lantern, qty: 12 },
        { item: items.chair, qty: 60 },
        { item: items.tablecloth, qty: 8 },
      ],
    },
    {
      name: 'Store opening',
      customerName: 'Fern & Co',
      customerContact: 'hello@fern.example.com',
      venue: '18 Market Street',
      status: 'out',
      dayOffsets: [-3, -2],
      notes: 'Collect from the back door after closing.',
      lines: [
        { item: items.flowerWall, qty: 1 },
        { item: items.goldHoop, qty: 1 },
        { item: items.discoBall, qty: 3 },
        { item: items.bunting, qty: 6 },
        { item: items.extensionCord, qty: 3 },
      ],
    },
    {
      name: 'Baby shower',
      customerName: 'Lucía Moreno',
      customerContact: '(555) 010-0119',
      venue: 'Home garden',
      status: 'returning',
      dayOffsets: [-1, 0],
      lines: [
        {
          item: items.cakeStand,
          qty: 3,
          goodQty: 2,
          damagedQty: 1,
          returnNote: 'Chip in the rim of the large stand.',
          evidence: [{ picture: 'chippedCakeStand', caption: 'Chipped rim' }],
        },
        {
          item: items.napkin,
          qty: 40,
          goodQty: 6,
          dirtyQty: 30,
          returnNote: 'Berry stains. Soak before washing.',
          evidence: [{ picture: 'stainedNapkin', caption: 'Berry stains' }],
        },
        { item: items.chair, qty: 12 },
        { item: items.peacockChair, qty: 1, goodQty: 1 },
        { item: items.blushPanels, qty: 1 },
      ],
    },
  ];
}

export function defineClosedEvents(items: SampleItems): EventDefinition[] {
  return [
    {
      name: 'Graduation party',
      customerName: 'Marcus Bell',
      customerContact: 'marcus@example.com',
      venue: 'Lakeside Pavilion',
      status: 'closed',
      dayOffsets: [-7, -6],
      notes: 'The van was full, so ten chairs and the sofa stayed behind.',
      lines: [
        { item: items.shimmerWall, qty: 1 },
        { item: items.chair, qty: 50, plannedQty: 60 },
        { item: items.sofa, qty: 0, plannedQty: 1 },
        {
          item: items.plinths,
          qty: 3,
          damagedQty: 1,
          returnNote: 'The tall plinth fell over and cracked at the top edge.',
          evidence: [{ picture: 'crackedPlinth', caption: 'Cracked top edge' }],
        },
        {
          item: items.lantern,
          qty: 10,
          damagedQty: 1,
          missingQty: 2,
          returnNote: 'One has a broken pane. Two were not at the venue.',
          evidence: [
            { picture: 'brokenLantern', caption: 'Broken pane' },
            { picture: 'incompleteCrate', caption: 'Two empty slots' },
          ],
        },
        { item: items.napkin, qty: 60, dirtyQty: 36 },
        { item: items.discoBall, qty: 2 },
      ],
    },
    {
      name: 'Third birthday picnic',
      customerName: 'Hana Sato',
      venue: 'Willow Park',
      status: 'closed',
      dayOffsets: [-20, -20],
      lines: [
        { item: items.bounceHouse, qty: 1, dirtyQty: 1 },
        { item: items.playTent, qty: 4 },
        { item: items.ballPit, qty: 1 },
        { item: items.bunting, qty: 4 },
      ],
    },
    {
      name: 'Anniversary dinner',
      customerName: 'Ruth and Sam Adler',
      venue: 'The Orangery',
      status: 'closed',
      dayOffsets: [-34, -34],
      lines: [
        { item: items.neonHeart, qty: 1 },
        { item: items.chair, qty: 32 },
        { item: items.tablecloth, qty: 4, dirtyQty: 4 },
        { item: items.pampasVase, qty: 4 },
        { item: items.cafeSign, qty: 1 },
      ],
    },
    {
      name: 'Orchard wedding',
      customerName: 'Chloé Martin',
      venue: 'Hollis Orchard',
      status: 'closed',
      dayOffsets: [-56, -55],
      lines: [
        { item: items.whiteArch, qty: 2 },
        { item: items.chair, qty: 110, damagedQty: 2 },
        { item: items.welcomeSign, qty: 1 },
        { item: items.plinths, qty: 2 },
        { item: items.napkin, qty: 110, dirtyQty: 110 },
      ],
    },
  ];
}
