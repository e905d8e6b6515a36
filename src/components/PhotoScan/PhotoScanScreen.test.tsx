import { BIKE_ID, buildAnalysingScan, buildBike, buildUser, USER_ID } from '@test/factories';
import { selectOption } from '@test/forms';
import { mockImageManipulator } from '@test/imageManipulator';
import { mockApi } from '@test/mockApi';
import { openPhotoScan, PICKED_PHOTO, typeNote } from '@test/photoScan';
import { openTab, pressButton, renderSignedInApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { deviceMediaStorage } from '@/services/localMediaStorage';
import { updatePreferences } from '@/stores/preferencesStore';
import { getQueuedScans } from '@/stores/scanQueueStore';

jest.mock('expo-image-picker');

beforeEach(() => {
  mockImageManipulator();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKED_PHOTO);
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
});

async function analyseWithConsent() {
  await pressButton('Analyse');
  await pressButton('Agree');
  await screen.findByText('Waiting to upload');
}

describe('part picker', () => {
  it('offers no rotor or cassette for a belt bike with rim brakes', async () => {
    await openPhotoScan({ bikes: [buildBike({ brakeType: 'rim', driveType: 'belt' })] });

    const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Belt', 'Brake pads', 'Front tire', 'Rear tire', 'Other']);
  });

  it('requires a wheel position for brake pads', async () => {
    await openPhotoScan();
    await selectOption('Brake pads');

    await pressButton('Library');

    expect(screen.getByText('Choose front or rear first.')).toBeOnTheScreen();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('links to Battery safety when Other is selected', async () => {
    await openPhotoScan();
    await selectOption('Other');

    await pressButton(/Battery safety/);

    expect(await screen.findByRole('heading', { name: 'Battery safety' })).toBeOnTheScreen();
  });
});

describe('library', () => {
  it('reports a photo that the picker cannot deliver', async () => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Asset is not available'));
    await openPhotoScan();

    await pressButton('Library');

    expect(await screen.findByText('Couldn’t open that photo')).toBeOnTheScreen();
  });

  it('continues with the picked photo after Android ended the app', async () => {
    await updatePreferences(USER_ID, {
      photoLibraryTarget: { bikeId: BIKE_ID, partId: 'brake_pads_rear' },
    });
    jest.mocked(getPendingResultAsync).mockResolvedValue(PICKED_PHOTO);
    mockApi();

    await renderSignedInApp();

    expect(await screen.findByRole('button', { name: 'Analyse' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Rear brake pads' })).toBeOnTheScreen();
  });
});

describe('preview', () => {
  it('queues the selected part with its trimmed note', async () => {
    await openPhotoScan();
    await selectOption('Brake pads');
    await selectOption('Rear');
    await pressButton('Library');
    await typeNote(' It squeals ');

    await analyseWithConsent();

    expect(getQueuedScans()).toMatchObject([
      { kind: 'photo', component: 'brake_pads', wheelPosition: 'rear', note: 'It squeals' },
    ]);
  });

  it('prepares the photo once, before Analyse is pressed', async () => {
    const { image } = mockImageManipulator();
    await openPhotoScan();
    await pressButton('Library');
    await waitFor(() => expect(image.saveAsync).toHaveBeenCalled());

    await analyseWithConsent();

    expect(image.saveAsync).toHaveBeenCalledTimes(1);
  });

  it('asks for another photo when the file cannot be decoded', async () => {
    mockImageManipulator().context.renderAsync.mockRejectedValue(new Error('Cannot decode'));
    await openPhotoScan();

    await pressButton('Library');

    expect(await screen.findByText('We can’t use this photo')).toBeOnTheScreen();
  });

  it('queues nothing when consent is declined', async () => {
    await openPhotoScan();
    await pressButton('Library');
    await pressButton('Analyse');

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Analyse' })).toBeEnabled();
    expect(getQueuedScans()).toEqual([]);
  });

  it('asks for consent only once', async () => {
    await openPhotoScan();
    await pressButton('Library');
    await analyseWithConsent();
    await pressButton('Done');
    await pressButton('Photo scan');
    await pressButton('Library');

    await pressButton('Analyse');

    await waitFor(() => expect(getQueuedScans()).toHaveLength(2));
  });

  it('opens the Paywall instead of queueing when no scan is left', async () => {
    await updatePreferences(USER_ID, { hasModelConsent: true });
    await openPhotoScan({ user: buildUser({ scansUsed: 3 }) });
    await pressButton('Library');

    await pressButton('Analyse');

    expect(await screen.findByRole('heading', { name: 'Wearline Pro' })).toBeOnTheScreen();
    expect(getQueuedScans()).toEqual([]);
  });

  it('stays on the preview with the cause when storage is full', async () => {
    const saveMedia = () => Promise.reject(new Error('No space left on device'));
    await openPhotoScan({}, { mediaStorage: { ...deviceMediaStorage, saveMedia } });
    await pressButton('Library');

    await pressButton('Analyse');
    await pressButton('Agree');

    expect(await screen.findByText(/Your phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Analyse' })).toBeEnabled();
  });

  it('starts a retake with the note of the unrecognised scan', async () => {
    const scan = buildAnalysingScan({
      status: 'failed',
      errorCode: 'unrecognised',
      note: 'It skips',
    });
    mockApi({ scans: [scan] });
    await renderSignedInApp();
    await openTab('History');
    await pressButton(/^Chain/);

    await pressButton('Retake photo');
    await pressButton('Library');

    expect(await screen.findByDisplayValue('It skips')).toBeOnTheScreen();
  });

  it('asks before closing discards a note', async () => {
    await openPhotoScan();
    await pressButton('Library');
    await typeNote('It skips');
    await pressButton('Back');

    await pressButton('Close');

    expect(await screen.findByText('Discard this scan?')).toBeOnTheScreen();
  });
});
