import { BIKE_ID, buildBike, buildUser, USER_ID } from '@test/factories';
import { mockImageManipulator } from '@test/imageManipulator';
import { mockApi, type ApiState } from '@test/mockApi';
import { setPhoneOnline } from '@test/phone';
import { pressButton, renderSignedInApp } from '@test/renderApp';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { BackHandler } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { deviceMediaStorage } from '@/services/localMediaStorage';
import { updatePreferences } from '@/stores/preferencesStore';
import { getQueuedScans } from '@/stores/scanQueueStore';

const PHOTO_URI = 'file:///library/photo.heic';
const PICKED_PHOTO = {
  canceled: false as const,
  assets: [{ uri: PHOTO_URI, width: 0, height: 0 }],
};

const mockGetPermission = jest.fn();
const mockTakePicture = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const getPermission = () => mockGetPermission();
  return {
    useCameraPermissions: jest
      .requireActual('expo')
      .createPermissionHook({ getMethod: getPermission, requestMethod: getPermission }),
    CameraView: ({ ref, ...props }: { ref: unknown }) => {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

beforeEach(() => {
  mockImageManipulator();
  mockGetPermission.mockResolvedValue({ granted: true });
  mockTakePicture.mockResolvedValue({ uri: 'file:///cache/capture.jpg' });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKED_PHOTO);
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
});

afterEach(() => focusManager.setFocused(true));

/** Offline from the picker on, so that a submitted scan stays in the queue. */
async function openPhotoScan(state: Partial<ApiState> = {}, services: Partial<AppServices> = {}) {
  mockApi(state);
  await renderSignedInApp(services);
  await pressButton('Photo scan');
  await screen.findByText('Which part?');
  act(() => setPhoneOnline(false));
}

async function selectOption(name: string) {
  await userEvent.press(screen.getByRole('radio', { name }));
}

async function openCamera() {
  await pressButton('Open camera');
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
}

async function analyseWithConsent() {
  await pressButton('Analyse');
  await pressButton('Agree');
  await screen.findByText('Waiting to upload');
}

async function typeNote(note: string) {
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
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

describe('camera', () => {
  it('disables the shutter until the camera is ready', async () => {
    await openPhotoScan();

    await pressButton('Open camera');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('passes the torch and zoom settings to the camera', async () => {
    await openPhotoScan();
    await openCamera();

    await pressButton('Turn torch on');
    await pressButton('Zoom in');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
    expect(screen.getByTestId('camera').props.zoom).toBeGreaterThan(0);
  });

  it('releases the camera in the background', async () => {
    await openPhotoScan();
    await openCamera();

    act(() => focusManager.setFocused(false));

    expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
  });

  it('reports a failed capture', async () => {
    mockTakePicture.mockRejectedValue(new Error('Capture failed'));
    await openPhotoScan();
    await openCamera();

    await pressButton('Take photo');

    expect(await screen.findByText('Couldn’t take the photo')).toBeOnTheScreen();
  });

  it('offers the library when the camera does not start', async () => {
    await openPhotoScan();
    await openCamera();

    fireEvent(screen.getByTestId('camera'), 'mountError');
    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Analyse' })).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const openAppSettings = jest.fn();
    mockGetPermission.mockResolvedValue({ granted: false });
    await openPhotoScan({}, { systemSettings: { openAppSettings } });
    await pressButton('Open camera');

    await pressButton('Open Settings');

    expect(openAppSettings).toHaveBeenCalled();
  });

  it('opens the camera on foreground once the permission is granted', async () => {
    mockGetPermission.mockResolvedValue({ granted: false });
    await openPhotoScan();
    await pressButton('Open camera');
    await screen.findByText('Camera access is off');

    act(() => focusManager.setFocused(false));
    mockGetPermission.mockResolvedValue({ granted: true });
    act(() => focusManager.setFocused(true));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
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

  it('keeps the note through a retake', async () => {
    await openPhotoScan();
    await openCamera();
    await pressButton('Take photo');
    await typeNote('It skips');

    await pressButton('Retake');
    fireEvent(await screen.findByTestId('camera'), 'cameraReady');
    await pressButton('Take photo');

    expect(await screen.findByDisplayValue('It skips')).toBeOnTheScreen();
  });

  it('returns to the camera on the system back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openPhotoScan();
    await openCamera();
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Analyse' });

    act(() => void addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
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
