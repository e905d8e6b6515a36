import { buildBike } from '@test/factories';
import { fillFields, selectOption } from '@test/forms';
import { mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { getQueuedScans } from '@/stores/scanQueueStore';

/** Goes offline, so that a submitted measurement stays in the queue. */
async function openMeasurement(bike = buildBike()) {
  mockApi({ bikes: [bike] });
  await renderSignedInApp();
  await pressButton(/Measure a part/);
  await screen.findByRole('button', { name: 'Check wear' });
  setPhoneOnline(false);
}

it('asks for a limit instead of assuming one', async () => {
  await openMeasurement();
  await fillFields({ 'Stretch on the checker': '0.5' });

  await pressButton('Check wear');

  expect(await screen.findByText('Choose the limit that fits your bike.')).toBeOnTheScreen();
  expect(getQueuedScans()).toEqual([]);
});

it('refuses an 18 mm rotor with the reason', async () => {
  await openMeasurement();
  await selectOption('Rotor');
  await fillFields({ 'Rotor thickness': '18' });

  await pressButton('Check wear');

  expect(
    await screen.findByText('18 mm can’t be right. It must be between 0.5 and 3.5 mm.'),
  ).toBeOnTheScreen();
});

it('queues a pad reading with the wheel, limit and method of its preset', async () => {
  await openMeasurement();
  await selectOption('Disc pads');
  await selectOption('Rear');
  await selectOption(/SRAM/);
  await fillFields({ 'Pad thickness, with the plate': '3,2' });

  await pressButton('Check wear');

  await waitFor(() =>
    expect(getQueuedScans()).toMatchObject([
      {
        kind: 'measurement',
        component: 'brake_pads',
        wheelPosition: 'rear',
        measuredValue: 3.2,
        nominalValue: 4,
        limitValue: 3,
      },
    ]),
  );
});

it('requires a new lining-only confirmation after the reading changes', async () => {
  await openMeasurement();
  await selectOption('Disc pads');
  await selectOption('Rear');
  await selectOption(/Shimano/);
  await fillFields({ 'Lining thickness, without the plate': '1.5' });
  await selectOption('Just the lining');
  await fillFields({ 'Lining thickness, without the plate': '2' });

  await pressButton('Check wear');

  expect(await screen.findByText(/^Say what you measured/)).toBeOnTheScreen();
  expect(getQueuedScans()).toEqual([]);
});

it('compares the reading with its limit while offline', async () => {
  await openMeasurement();
  await selectOption(/11 speeds/);
  await fillFields({ 'Stretch on the checker': '0.75' });

  await pressButton('Check wear');

  expect(await screen.findByText('0.25% past the limit')).toBeOnTheScreen();
});

it('offers no chain on a belt-driven bike', async () => {
  await openMeasurement(buildBike({ driveType: 'belt' }));

  expect(screen.getByRole('radio', { name: 'Disc pads' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Chain' })).toBeNull();
});

it('keeps a reading while another part is shown', async () => {
  await openMeasurement();
  await fillFields({ 'Stretch on the checker': '0.5' });

  await selectOption('Rotor');
  await selectOption('Chain');

  expect(await screen.findByLabelText('Stretch on the checker')).toHaveDisplayValue('0.5');
});

it('asks before discarding a reading', async () => {
  await openMeasurement();
  await fillFields({ 'Stretch on the checker': '0.5' });

  await pressButton('Close');

  expect(await screen.findByText('Discard this measurement?')).toBeOnTheScreen();
});
