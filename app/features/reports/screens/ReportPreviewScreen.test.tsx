import { fireEvent, screen } from '@testing-library/react-native';

import { getPhotoPath } from '@app/services/paths';
import type { EventLine, EventStatus } from '@data/schema';
import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildPhoto,
} from '@test/builders';
import {
  getOpenDialog,
  performAction,
  press,
  renderApp,
} from '@test/renderApp';

const ITEM = buildItem();
const PHOTO = buildPhoto();

async function openEvent(
  status: EventStatus = 'closed',
  lineFields: Partial<EventLine> = { damagedQty: 1, photos: [PHOTO] },
) {
  const event = buildEvent({
    status,
    lines: [buildDeliveredLine(ITEM, lineFields)],
  });
  const services = await renderApp({ items: [ITEM], events: [event] });
  await press(/Garden wedding/);
  return services;
}

function getPreviewPath() {
  return screen.getByTestId('pdf-view').props.path;
}

test('opens on the packing list for an upcoming event', async () => {
  await openEvent('loading', {});

  await press('Export PDF');

  expect(getPreviewPath()).toContain('Packing-list');
  expect(screen.getByText(/For the crew: 1 item, 1 unit/)).toBeVisible();
});

test('shows progress and disables Share until the PDF exists', async () => {
  const { pdf } = await openEvent();
  pdf.pause('createPdf');

  await press('Export PDF');

  expect(screen.getByText('Creating PDF…')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('shares the kind that was chosen last', async () => {
  const { pdf, share } = await openEvent();
  const resumeConversion = pdf.pause('createPdf');

  await press('Export PDF');
  await press('Customer', 'tab');
  await performAction(resumeConversion);
  await press('Share');

  expect(share.sharedFiles).toMatchObject([
    { name: 'Garden-wedding-Return-report-2027-06-10.pdf' },
  ]);
});

test('explains a failure and succeeds on retry', async () => {
  const { pdf } = await openEvent();
  pdf.failNext('createPdf');

  await press('Export PDF');
  expect(screen.getByText('Couldn’t create PDF, try again')).toBeVisible();
  await press('Try again');

  expect(getPreviewPath()).toContain('Event-record');
});

test('says how many photos could not be included', async () => {
  const { files } = await openEvent();
  await files.remove(getPhotoPath(files, PHOTO.fileUri));

  await press('Export PDF');

  expect(screen.getByText('1 photo couldn’t be included.')).toBeVisible();
});

test.each([
  ['closed', 1, 'Nothing to report'],
  ['out', 0, 'Nothing to report yet'],
] as const)(
  'has no customer report for a %s event with goodQty %d',
  async (status, goodQty, expectedTitle) => {
    await openEvent(status, { goodQty });

    await press('Export PDF');
    await press('Customer', 'tab');

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  },
);

test('keeps Share available when the preview fails', async () => {
  await openEvent();

  await press('Export PDF');
  await performAction(() => fireEvent(screen.getByTestId('pdf-view'), 'error'));

  expect(screen.getByText('No preview')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('opens one share sheet on a double tap', async () => {
  const { share } = await openEvent();
  share.pause('shareFile');

  await press('Export PDF');
  await press('Share');
  await press('Share');

  expect(share.operations).toEqual(['shareFile']);
});

test('reports a failed share', async () => {
  const { share } = await openEvent();
  share.failNext('shareFile');

  await press('Export PDF');
  await press('Share');

  expect(getOpenDialog()?.title).toBe('Couldn’t share the PDF');
});
