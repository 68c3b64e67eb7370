import { Alert } from 'react-native';

import { dialogs } from './dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();
const CONFIRMATION = { title: 'Delete “Arch”?', confirmLabel: 'Delete' };

function getButton(text) {
  const [, , buttons] = alert.mock.lastCall;
  return buttons.find(button => button.text === text);
}

function dismissDialog() {
  const [, , , { onDismiss }] = alert.mock.lastCall;
  onDismiss();
}

test.each([
  ['OK', () => getButton('OK').onPress()],
  ['the Android back button', dismissDialog],
])('resolves an alert closed with %s', async (_, closeDialog) => {
  const result = dialogs.showAlert({ title: 'Saved' });
  closeDialog();

  await expect(result).resolves.toBeUndefined();
});

test.each([
  [true, 'Delete', () => getButton('Delete').onPress()],
  [false, 'Cancel', () => getButton('Cancel').onPress()],
  [false, 'the Android back button', dismissDialog],
])(
  'resolves a confirmation to %s for %s',
  async (expectedResult, _, closeDialog) => {
    const result = dialogs.requestConfirmation(CONFIRMATION);
    closeDialog();

    expect(await result).toBe(expectedResult);
  },
);

test('styles the buttons of a destructive confirmation', () => {
  dialogs.requestConfirmation({
    ...CONFIRMATION,
    cancelLabel: 'Keep',
    isDestructive: true,
  });

  expect(getButton('Keep').style).toBe('cancel');
  expect(getButton('Delete').style).toBe('destructive');
});
