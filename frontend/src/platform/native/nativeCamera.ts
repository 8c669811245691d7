import { RuleError } from '@aboio/domain/errors';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Camera, CaptureResult } from '../camera';
import { consumeTemporaryFile } from './consumeTemporaryFile';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;
const ANDROID_10_API_LEVEL = 29;

/** Encoding again also converts HEIC and drops the EXIF data. */
async function resizeAsset({ uri, width, height }: ImagePickerAsset): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // `uri` is the picker's full-size copy in the cache, never the library's photo.
    new File(uri).delete();
    return await consumeTemporaryFile(result.uri);
  } finally {
    image.release();
    context.release();
  }
}

/** One at a time, because a decoded photo takes tens of megabytes. */
async function resizeAssets({ assets }: ImagePickerResult): Promise<Uint8Array[]> {
  const images: Uint8Array[] = [];
  for (const asset of assets ?? []) {
    images.push(await resizeAsset(asset));
  }
  return images;
}

/** Before Android 10, `launchCameraAsync` also rejects without the storage permission. */
async function requestCameraAccess(): Promise<boolean> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted && Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL) {
    return (await requestMediaLibraryPermissionsAsync()).granted;
  }
  return granted;
}

export function createNativeCamera(): Camera {
  let isPickerOpen = false;

  // When Android destroys the activity behind the picker, `launchPicker` never settles, and the
  // library reports each later launch as cancelled.
  async function pickImages(
    launchPicker: () => Promise<ImagePickerResult>,
  ): Promise<CaptureResult> {
    if (isPickerOpen) {
      throw new RuleError('camera_unresponsive');
    }
    isPickerOpen = true;
    try {
      return { status: 'captured', images: await resizeAssets(await launchPicker()) };
    } finally {
      isPickerOpen = false;
    }
  }

  return {
    async captureImages(source, maxCount) {
      if (source === 'library') {
        // The system's photo picker needs no permission.
        const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
        return pickImages(() => launchImageLibraryAsync(options));
      }
      return (await requestCameraAccess()) ? pickImages(launchCameraAsync) : { status: 'denied' };
    },

    async recoverImages() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`The pending capture failed with code ${result.code}: ${result.message}`);
      }
      return result ? resizeAssets(result) : [];
    },
  };
}
