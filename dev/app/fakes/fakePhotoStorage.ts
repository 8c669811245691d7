import type { PhotoStorage } from '@/platform/photoStorage';

export const fakePhotoStorage: PhotoStorage = {};
