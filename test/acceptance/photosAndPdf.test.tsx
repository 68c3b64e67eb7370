import { screen } from '@testing-library/react-native';

import { getPhotoPath } from '@app/services/paths';
import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildLine,
  buildPhoto,
} from '@test/builders';
import { readStoredItems, readStoredRecords } from '@test/fakes/storedRecords';
import {
  openTab,
  press,
  renderApp,
  typeQuantity,
  typeText,
} from '@test/renderApp';

const PLINTHS = buildItem({ name: 'Plinth set', totalQty: 5 });
const CLOSED_EVENT = buildEvent({
  name: 'Baby shower',
  status: 'closed',
  notes: 'Use the side gate',
  lines: [
    buildDeliveredLine(PLINTHS, {
      qty: 5,
      goodQty: 4,
      damagedQty: 1,
      returnNote: 'Chipped corner',
      photos: [buildPhoto(), buildPhoto()],
    }),
  ],
});

async function openNewItem() {
  await openTab('Inventory');
  await press('New item');
  await typeText('Name', 'White arch');
}

async function createArchWithCameraPhoto() {
  await openNewItem();
  await typeQuantity('Total quantity', 2);
  await press('Camera');
  await press('Take photo');
  await press('Use photo');
  await press('Save');
}

async function shareEventRecord() {
  await press(/Baby shower/);
  await press('Export PDF');
  await press('Share');
}

test('check 2: an item created with a camera photo has a thumbnail and is found by search', async () => {
  const services = await renderApp();

  await createArchWithCameraPhoto();
  await typeText('Search inventory', 'arch');

  const [item] = await readStoredItems(services);
  const photoPath = getPhotoPath(services.files, item.photos[0].fileUri);
  expect(item).toMatchObject({ name: 'White arch', totalQty: 2 });
  expect(screen.getByText('White arch')).toBeVisible();
  expect(
    screen.getByTestId('photo', { includeHiddenElements: true }),
  ).toHaveProp('source', [{ uri: `file://${photoPath}` }]);
  expect(services.files.listPaths()).toEqual([photoPath]);
});

test('check 3: a denied camera offers Open Settings and the item still saves', async () => {
  const services = await renderApp();
  services.permissions.cameraStatus = 'denied';
  await openNewItem();

  await press('Camera');
  expect(screen.getByText(/Camera access is off/)).toBeVisible();
  await press('Open Settings');
  await press('Save');

  expect(services.permissions.openSettingsCount).toBe(1);
  expect(await readStoredItems(services)).toMatchObject([
    { name: 'White arch' },
  ]);
});

test('check 9: the shared PDF has the header, line table, notes and thumbnails', async () => {
  const { share } = await renderApp({
    items: [PLINTHS],
    events: [CLOSED_EVENT],
    settings: { businessName: 'Petal Co', logoUri: 'logo.png' },
  });

  await shareEventRecord();

  expect(share.sharedFiles).toMatchObject([
    {
      name: 'Baby-shower-Event-record-2027-06-10.pdf',
      mimeType: 'application/pdf',
    },
  ]);
  const content = Buffer.from(share.sharedFiles[0].bytes).toString();
  expect(content).toMatch(
    /image\/png.*Petal Co.*Baby shower.*Use the side gate.*<table>.*Plinth set.*Chipped corner/s,
  );
  expect(content.match(/data:image\/jpeg/g)).toHaveLength(2);
});

test('check 11: a photo, loading and a PDF need no network', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Network request failed'));
  const sign = buildItem({ name: 'Neon sign' });
  const loadingEvent = buildEvent({
    status: 'loading',
    lines: [buildLine(sign), buildLine(PLINTHS, { qty: 3 })],
  });
  const services = await renderApp({
    items: [PLINTHS, sign],
    events: [loadingEvent, CLOSED_EVENT],
  });

  await createArchWithCameraPhoto();
  await openTab('Events');
  await press(/Garden wedding/);
  await press(/Neon sign/, 'checkbox');
  await press(/Plinth set/, 'checkbox');
  await press('Mark delivered');
  await openTab('Events');
  await shareEventRecord();

  const { items, openEvents } = await readStoredRecords(services);
  expect(Object.values(items).flatMap(item => item.photos)).toHaveLength(1);
  expect(openEvents[loadingEvent.id].status).toBe('out');
  expect(services.share.sharedFiles).toHaveLength(1);
  expect(fetchSpy).not.toHaveBeenCalled();
});
