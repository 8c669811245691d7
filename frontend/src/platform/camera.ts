export type PhotoSource = 'camera' | 'library';

/** `images` is empty when the user cancels. */
export type CaptureResult = { status: 'captured'; images: Uint8Array[] } | { status: 'denied' };

/** Every image is a JPEG that is already resized for upload. */
export interface Camera {
  captureImages: (source: PhotoSource, maxCount: number) => Promise<CaptureResult>;
  /** Returns the images of a capture during which Android ended the app's process. */
  recoverImages: () => Promise<Uint8Array[]>;
}
