import type { ApiClient } from '@/api/HttpClient';
import type { PhotoContext } from '@/features/photos/services/photoFiles';
import { syncPhotos } from '@/features/photos/services/photoSyncTask';
import type { ReadingDraft } from '@/features/readings/readingDraft';
import { captureDraftPhotos } from '@/features/readings/services/draftPhotos';
import { openReadingDraft } from '@/features/readings/services/drafts';
import type { Camera } from '@/platform/camera';
import type { FilePart, PhotoStorage } from '@/platform/photoStorage';

import { insertPaddock } from './herdFixtures.ts';
import type { TestPhone } from './testFarm.ts';

/** The JPEG signature, then `marker` to tell images apart. */
export function createJpeg(marker: number): Uint8Array {
  return Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, marker);
}

class InMemoryPhotoStorage implements PhotoStorage {
  readonly files = new Map<string, Uint8Array>();
  documentDirectory = 'file:///documents';

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, bytes);
    return Promise.resolve();
  }

  findUri(path: string): Promise<string | null> {
    return Promise.resolve(this.files.has(path) ? `${this.documentDirectory}/${path}` : null);
  }

  findFilePart(path: string): Promise<FilePart | null> {
    const bytes = this.files.get(path);
    return Promise.resolve(bytes ? new Blob([new Uint8Array(bytes)]) : null);
  }

  deleteFile(path: string): Promise<void> {
    this.files.delete(path);
    return Promise.resolve();
  }

  async deleteDirectory(directory: string): Promise<void> {
    const paths = [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
    await Promise.all(paths.map((path) => this.deleteFile(path)));
  }
}

interface CameraPhone extends TestPhone, PhotoContext {
  services: { camera: Camera; photoStorage: InMemoryPhotoStorage };
}

/** Adds a camera and photo storage to `phone`, whose `sync` then also runs the photo task. */
export function addPhotoServices(phone: TestPhone, client: ApiClient): CameraPhone {
  const camera: Camera = {
    captureImages: () => Promise.resolve({ status: 'denied' }),
    recoverImages: () => Promise.resolve([]),
  };
  const cameraPhone: CameraPhone = {
    ...phone,
    client,
    services: { camera, photoStorage: new InMemoryPhotoStorage() },
    async sync() {
      await phone.sync();
      await syncPhotos(cameraPhone, new AbortController().signal);
    },
  };
  return cameraPhone;
}

/** Returns an unsaved trough reading in a new paddock, with `images` attached. */
export async function createDraftWithImages(
  phone: CameraPhone,
  images: Uint8Array[],
): Promise<ReadingDraft> {
  phone.services.camera.captureImages = () => Promise.resolve({ status: 'captured', images });
  const draft = await openReadingDraft(phone, {
    target: { paddockId: await insertPaddock(phone) },
  });
  return captureDraftPhotos(phone, {
    draft: { ...draft, values: { ...draft.values, score: 2 } },
    source: 'library',
  });
}
