import { buildServiceRecord, buildUnsafeScan, getDateDaysAgo } from '@test/factories';
import { selectOption } from '@test/forms';
import { mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { getUnsyncedChanges } from '@/stores/unsyncedChangesStore';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function MockDateTimePicker(props: object) {
    return <View testID="date-picker" {...props} />;
  };
});

const unsafeScan = buildUnsafeScan({ createdAt: getDateDaysAgo(3) });

/** Goes offline, so that a saved record stays among the unsynced changes. */
async function openFormFromResult() {
  mockApi({ scans: [unsafeScan] });
  await renderSignedInApp();
  await pressButton(/Do not ride until fixed/);
  await pressButton('I fixed this');
  setPhoneOnline(false);
}

async function pickDay(date: string) {
  await pressButton('When: Today');
  fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, new Date(date));
}

it('saves a replacement linked to its scan, with the trimmed note', async () => {
  await openFormFromResult();
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), ' Resin pads ');

  await pressButton('Save repair');

  expect(getUnsyncedChanges()).toMatchObject([
    {
      record: {
        scanId: unsafeScan.id,
        wheelPosition: 'front',
        serviceAction: 'replaced',
        note: 'Resin pads',
      },
    },
  ]);
});

it('saves one record after a double tap', async () => {
  await openFormFromResult();
  const saveButton = await screen.findByRole('button', { name: 'Save repair' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(getUnsyncedChanges()).toHaveLength(1);
});

it('warns that a service does not clear a part that must be replaced', async () => {
  await openFormFromResult();

  await selectOption(/Serviced/);

  expect(await screen.findByText('This won’t clear “Do not ride”')).toBeOnTheScreen();
});

it('warns that a day before the scan does not clear the banner', async () => {
  await openFormFromResult();

  await pickDay(getDateDaysAgo(5));

  expect(await screen.findByText(/found the problem after this repair/)).toBeOnTheScreen();
});

it('clears the banner with the day of the scan itself', async () => {
  await openFormFromResult();

  await pickDay(unsafeScan.createdAt);

  await screen.findByRole('button', { name: /^When: (?!Today)/ });
  expect(screen.getByText('This clears “Do not ride”')).toBeOnTheScreen();
});

it('asks before discarding a note', async () => {
  await openFormFromResult();
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Resin pads');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('brings the banner back when the repair is deleted', async () => {
  const record = buildServiceRecord({ component: 'brake_pads', wheelPosition: 'front' });
  mockApi({ scans: [unsafeScan], serviceRecords: [record] });
  await renderSignedInApp();
  await openTab('History');
  await pressButton(/Front brake pads replaced/);
  await pressButton('Delete repair');
  await screen.findByText('Delete this repair?');

  await pressButton('Delete');

  await openTab('Home');
  expect(await screen.findByText('Do not ride until fixed')).toBeOnTheScreen();
});
