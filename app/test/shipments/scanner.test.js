import { act, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import * as haptics from 'expo-haptics';
import { AppState } from 'react-native';
import { buzz } from '../../src/libs/buzz';
import { CodeCamera } from '../../src/libs/CodeCamera';

jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

function openCamera(granted) {
  const calls = { onCode: jest.fn(), onTrouble: jest.fn(), readAgain: jest.fn() };
  useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), calls.readAgain]);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  render(<CodeCamera torch onCode={calls.onCode} onTrouble={calls.onTrouble} />);
  return calls;
}

test('the camera reads QR codes only, and passes on their text', () => {
  const { onCode, onTrouble } = openCamera(true);
  const { props } = screen.UNSAFE_getByType(CameraView);
  expect(props).toMatchObject({ enableTorch: true, barcodeScannerSettings: { barcodeTypes: ['qr'] } });
  props.onBarcodeScanned({ type: 'qr', data: 'MEMBER:1' });
  props.onMountError({ message: 'No camera' });
  expect(onCode.mock.calls).toEqual([['MEMBER:1']]);
  expect(onTrouble.mock.calls).toEqual([[null], ['missing']]);
});

test('a denied camera says so, and is checked again on return from Settings', () => {
  const { onTrouble, readAgain } = openCamera(false);
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  expect(onTrouble).toHaveBeenCalledWith('denied');
  act(() => void AppState.addEventListener.mock.lastCall[1]('active'));
  expect(readAgain).toHaveBeenCalledTimes(1);
});

test('a camera that another app held is tried again, and one that iOS restarted stays in view', () => {
  const { onTrouble } = openCamera(true);
  const first = screen.UNSAFE_getByType(CameraView);
  first.props.onMountError({ message: 'Camera session was reset' });
  expect(onTrouble.mock.calls).toEqual([[null]]);

  first.props.onMountError({ message: 'Camera could not be started' });
  act(() => void AppState.addEventListener.mock.lastCall[1]('active'));
  expect(onTrouble.mock.calls).toEqual([[null], ['missing'], [null]]);
  expect(screen.UNSAFE_getByType(CameraView) === first).toBe(false);
});

test('each result of a scan has a buzz of its own', async () => {
  await Promise.all(['done', 'already', 'warning', 'wrong'].map(buzz));
  expect(haptics.notificationAsync.mock.calls.flat()).toEqual(['success', 'warning', 'error']);
  expect(haptics.impactAsync.mock.calls.flat()).toEqual(['light']);
});
