import { mockImageManipulator } from '@test/imageManipulator';
import { openPhotoScan, PICKED_PHOTO, typeNote } from '@test/photoScan';
import { pressButton } from '@test/renderApp';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { BackHandler } from 'react-native';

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
});

afterEach(() => focusManager.setFocused(true));

async function openCamera() {
  await pressButton('Open camera');
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
}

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

it('returns from the preview to the camera on the system back button', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openPhotoScan();
  await openCamera();
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Analyse' });

  act(() => void addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
