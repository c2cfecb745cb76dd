import { fireEvent, screen } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { PdfView } from '../../src/components/field/PdfView';
import { PhotosField } from '../../src/components/field/PhotosField';
import { useForm } from '../../src/hooks/useForm';
import { pickPhotos } from '../../src/libs/photoPicker';
import { renderScreen } from '../kit/renderScreen';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: require('react-native').View }));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///shot', fileName: 'IMG_1.HEIC' }] }),
  getPendingResultAsync: jest.fn(async () => null),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-image-manipulator', () => {
  const held = new Set();
  function shared(fields) {
    const object = { ...fields, release: () => held.delete(object) };
    held.add(object);
    return object;
  }
  function manipulate() {
    let size = { width: 3000, height: 4000 };
    const saveAsync = async () => ({ uri: `file:///${size.height}-high.jpg` });
    const context = shared({ renderAsync: async () => shared({ ...size, saveAsync }) });
    context.resize = (wanted) => ((size = wanted), context);
    return context;
  }
  return { held, SaveFormat: {}, ImageManipulator: { manipulate } };
});
jest.mock('../../src/sync/field/draftPhotos', () => ({
  keepDraftPhotos: async (picked) => picked.map((file) => ({ id: file.uri })),
  dropDraftPhotos() {},
  openDraftPhoto: () => new Promise(() => {}),
}));

const PhotoForm = () => <PhotosField form={useForm({ defaultValues: { photos: [] } })} />;

function showWithLibrary(status) {
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status });
  return renderScreen(PhotoForm);
}

test("the phone's PDF view reads the kept file, checks certificates and reports a failure", async () => {
  const onError = jest.fn();
  await renderScreen(() => <PdfView file={{ uri: 'file:///kept' }} label="S-101" onError={onError} />);
  const view = screen.getByLabelText('S-101');
  expect(view.props).toMatchObject({ source: { uri: 'file:///kept' }, trustAllCerts: false });
  view.props.onError('damaged');
  expect(onError).toHaveBeenCalledWith('damaged');
});

test('a denied camera leads to Settings, and leaves the gallery', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await showWithLibrary('undetermined');
  fireEvent.press(screen.getByText('Camera'));
  fireEvent.press(await screen.findByText('Settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText('Gallery')).toBeEnabled();
});

test('a denied photo library leaves only the camera', async () => {
  await showWithLibrary('denied');
  await screen.findByText(/only the camera/);
  expect(screen.queryByText('Gallery')).toBeNull();
  expect(screen.getByText('Camera')).toBeEnabled();
});

test('a photo taken while the system had closed the app is offered to the next form', async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///shot' }] });
  await showWithLibrary('granted');
  const offer = await screen.findByText('Add here');
  expect(screen.queryByText('Photo 1')).toBeNull();
  fireEvent.press(offer);
  await screen.findByText('Photo 1');
  expect(screen.queryByText('Add here')).toBeNull();
});

test('a picked photo is shrunk by its long edge, and its bitmaps are freed', async () => {
  expect(await pickPhotos()).toEqual([
    { uri: 'file:///2048-high.jpg', name: 'IMG_1.jpg', mimeType: 'image/jpeg' },
  ]);
  expect(require('expo-image-manipulator').held.size).toBe(0);
});
