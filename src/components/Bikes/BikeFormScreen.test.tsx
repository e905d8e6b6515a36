import { BIKE_ID, buildBike, buildQueuedScan, buildScan } from '@test/factories';
import { fillFields, selectOption } from '@test/forms';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { addQueuedScan } from '@/stores/scanQueueStore';

describe('the first bike', () => {
  beforeEach(async () => {
    mockApi({ bikes: [] });
    await renderSignedInApp();
  });

  it('sends every field and opens the tabs', async () => {
    const expectedInput = {
      nickname: 'Commuter',
      make: 'Tern',
      model: null,
      motorPosition: 'hub',
      brakeType: 'rim',
      driveType: 'belt',
    };
    interceptApi()
      .post('/bikes', { ...expectedInput, id: /.+/ })
      .reply(201, buildBike());

    await fillFields({ Nickname: ' Commuter ', 'Make (optional)': 'Tern' });
    await selectOption('Hub');
    await pressButton('More details');
    await selectOption('Rim');
    await selectOption('Belt');
    await pressButton('Add bike');

    expect(await screen.findByLabelText('History')).toBeOnTheScreen();
  });

  it('repeats the id when the rider retries after a failure', async () => {
    const sentIds: string[] = [];
    interceptApi()
      .post('/bikes')
      .twice()
      .reply(504, (_uri, body: { id: string }) => {
        sentIds.push(body.id);
      });
    await fillFields({ Nickname: 'Commuter' });
    await pressButton('Add bike');
    await screen.findByText(/Something went wrong/);

    await pressButton('Add bike');

    await waitFor(() => expect(sentIds).toEqual([expect.any(String), sentIds[0]]));
  });

  it('requires a nickname', async () => {
    await pressButton('Add bike');

    expect(await screen.findByText('Give your bike a nickname.')).toBeOnTheScreen();
  });

  it('clears an option that is pressed again', async () => {
    await selectOption('Mid');
    await selectOption('Mid');

    expect(screen.getByRole('radio', { name: 'Mid' })).not.toBeChecked();
  });

  it('can be skipped', async () => {
    await pressButton('Not now');

    expect(await screen.findByLabelText('History')).toBeOnTheScreen();
  });
});

describe('an existing bike', () => {
  async function openBikeForm() {
    const api = mockApi({ scans: [buildScan()] });
    await renderSignedInApp();
    await openTab('Settings');
    await pressButton(/^Commuter(?!, change bike)/);
    return api;
  }

  it('shows the saved change in Settings', async () => {
    interceptApi()
      .patch(`/bikes/${BIKE_ID}`)
      .reply(200, buildBike({ nickname: 'Cargo' }));
    await openBikeForm();

    await fillFields({ Nickname: 'Cargo' });
    await pressButton('Save bike');

    expect(await screen.findByRole('button', { name: /^Cargo/ })).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    await openBikeForm();
    setPhoneOnline(false);

    await fillFields({ Nickname: 'Cargo' });
    await pressButton('Save bike');

    await screen.findByText(/needs a connection/);
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Cargo');
  });

  it('keeps the input when the rider declines to discard it', async () => {
    await openBikeForm();
    await fillFields({ Nickname: 'Cargo' });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Cargo');
  });

  it('closes when the rider discards the input', async () => {
    await openBikeForm();
    await fillFields({ Nickname: 'Cargo' });

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Nickname')).not.toBeOnTheScreen());
  });

  it('counts queued scans in the deletion confirmation', async () => {
    await addQueuedScan(buildQueuedScan({ errorCode: 'quota_exceeded' }));
    await openBikeForm();

    await pressButton('Delete this bike');

    expect(await screen.findByText(/^Its 2 scans will be deleted/)).toBeOnTheScreen();
  });

  it('returns to an empty list after the last bike is deleted', async () => {
    interceptApi().delete(`/bikes/${BIKE_ID}`).reply(204);
    await openBikeForm();

    await pressButton('Delete this bike');
    await pressButton('Delete bike');

    expect(await screen.findByText('You need one to start scanning')).toBeOnTheScreen();
  });

  it('shows why a deletion failed', async () => {
    interceptApi().delete(`/bikes/${BIKE_ID}`).reply(500, buildApiError('internal_error'));
    await openBikeForm();

    await pressButton('Delete this bike');
    await pressButton('Delete bike');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('says when another phone deleted the bike', async () => {
    const api = await openBikeForm();
    setPhoneOnline(false);
    api.bikes = [];

    setPhoneOnline(true);

    expect(await screen.findByText('This bike was deleted')).toBeOnTheScreen();
  });
});
