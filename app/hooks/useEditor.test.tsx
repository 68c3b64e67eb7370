import { screen } from '@testing-library/react-native';

import { buildEvent, buildItem } from '@test/builders';
import { renderEventDetail } from '@test/eventScreens';
import {
  chooseMenuAction,
  getOpenDialog,
  press,
  pressTwice,
  typeText,
} from '@test/renderApp';

test('a double tap on Cancel closes only the top modal', async () => {
  await renderEventDetail({ items: [buildItem()], events: [buildEvent()] });
  await press('Add items');
  await press('New item');

  await pressTwice('Cancel');

  expect(screen.getByRole('checkbox', { name: /White arch/ })).toBeVisible();
});

test('Cancel does not offer to discard an edit that Retry has stored', async () => {
  const services = await renderEventDetail({ events: [buildEvent()] });
  await press('More actions');
  await chooseMenuAction('Edit details');
  await typeText('Venue', 'Elm Barn');
  services.databases.failAlways('setMany');
  await press('Save');
  services.databases.clearFaults();
  await press('Retry');

  await press('Cancel');

  expect(getOpenDialog()).toBeUndefined();
});
