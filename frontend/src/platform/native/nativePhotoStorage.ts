import type { PhotoStorage } from '../photoStorage';

export const nativePhotoStorage: PhotoStorage = {};
