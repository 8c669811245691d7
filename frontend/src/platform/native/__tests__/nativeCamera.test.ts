import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { createNativeCamera } from '../nativeCamera';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const RESIZED_IMAGE = Uint8Array.of(1, 2, 3);
const originalFile = new File(Paths.cache, 'original.heic');
const resizedFile = new File(Paths.cache, 'resized.jpg');
const ASSET = { uri: originalFile.uri, width: 4000, height: 3000 };

let nativeCamera, resize;

beforeEach(() => {
  nativeCamera = createNativeCamera();
  resize = jest.fn();
  const image = { saveAsync: async () => ({ uri: resizedFile.uri }), release: jest.fn() };
  ImageManipulator.manipulate.mockImplementation(() => {
    originalFile.write(Uint8Array.of(9));
    resizedFile.write(RESIZED_IMAGE);
    return { resize, renderAsync: async () => image, release: jest.fn() };
  });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => jest.restoreAllMocks());

it.each([
  [4000, 3000, [{ width: 1600 }]],
  [3000, 4000, [{ height: 1600 }]],
  [800, 600, []],
])('resizes a photo of %i by %i pixels with %j', async (width, height, expected) => {
  launchCameraAsync.mockResolvedValue({ assets: [{ ...ASSET, width, height }] });

  await nativeCamera.captureImages('camera', 5);

  expect(resize.mock.calls.flat()).toEqual(expected);
});

it('leaves no copy of a photo in the cache', async () => {
  launchCameraAsync.mockResolvedValue({ assets: [ASSET] });

  await nativeCamera.captureImages('camera', 5);

  expect([originalFile.exists, resizedFile.exists]).toEqual([false, false]);
});

it('reports a denied camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeCamera.captureImages('camera', 5)).toEqual({ status: 'denied' });
});

it.each([
  [28, 'denied'],
  [29, 'captured'],
])('with storage denied at Android API level %i reports %s', async (apiLevel, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  launchCameraAsync.mockResolvedValue({ assets: [ASSET] });

  const { status } = await nativeCamera.captureImages('camera', 5);

  expect(status).toBe(expectedStatus);
});

it('picks from the library while the camera is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ assets: [ASSET, ASSET] });

  const { images } = await nativeCamera.captureImages('library', 5);

  expect(images).toEqual([RESIZED_IMAGE, RESIZED_IMAGE]);
});

it('returns no image when the user cancels', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeCamera.captureImages('camera', 5)).toEqual({ status: 'captured', images: [] });
});

it('reports a picker whose previous launch never settled', async () => {
  launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  void nativeCamera.captureImages('library', 5);

  await expect(nativeCamera.captureImages('camera', 5)).rejects.toMatchObject({
    code: 'camera_unresponsive',
  });
});

it('recovers the photo that Android delivered to a new process', async () => {
  getPendingResultAsync.mockResolvedValue({ assets: [ASSET] });

  expect(await nativeCamera.recoverImages()).toEqual([RESIZED_IMAGE]);
});
