import { ApiError } from '@aboio/domain/errors';
import {
  type Photo,
  type PhotoReference,
  photoTable,
  type UploadResponse,
} from '@aboio/domain/readings';
import { Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';

import { requireActiveMembership } from '../access/membership.ts';
import { MembershipsRepository } from '../access/memberships.repository.ts';
import { DatabaseService } from '../database/database.service.ts';
import { ServerRowsService } from '../sync/serverRows.service.ts';
import { getRemoteKey, MediaStorage } from './mediaStorage.ts';
import { PhotosRepository } from './photos.repository.ts';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

@Injectable()
export class MediaService {
  constructor(
    private readonly database: DatabaseService,
    private readonly memberships: MembershipsRepository,
    private readonly photos: PhotosRepository,
    private readonly serverRows: ServerRowsService,
    private readonly storage: MediaStorage,
  ) {}

  /** Ignores the subscription, so that photos already taken always upload. */
  async authorizeUpload(userId: string, reference: PhotoReference): Promise<void> {
    const { farmId } = reference;
    const membership = await this.memberships.findMembership(this.database, farmId, userId);
    const { permissions } = requireActiveMembership(farmId, membership);
    if (!photoTable.canWrite(permissions, { kind: 'create', storedRow: null, payload: {} })) {
      throw new ApiError(403, {
        code: 'forbidden',
        message: `The call requires permission to write ${photoTable.name}`,
      });
    }
    await this.getPhoto(reference);
  }

  /** Idempotent: a repeated upload keeps the stored file and the row's version. */
  async storePhoto(
    userId: string,
    reference: PhotoReference,
    content: Buffer,
  ): Promise<UploadResponse> {
    await getImageMimeType(content);
    const photo = await this.getPhoto(reference);
    const remoteKey = getRemoteKey(reference);
    if (!(await this.storage.findFile(remoteKey))) {
      await this.storage.saveFile(remoteKey, content);
    }
    if (photo.remoteKey === null) {
      await this.saveRemoteKey(userId, reference);
    }
    return { remoteKey };
  }

  saveRemoteKey(userId: string, reference: PhotoReference): Promise<void> {
    const fields = { remoteKey: getRemoteKey(reference) };
    return this.database.runInTransaction((transaction) =>
      this.serverRows.writeRows(transaction, { farmId: reference.farmId, userId }, [
        { tableName: photoTable.name, id: reference.photoId, fields },
      ]),
    );
  }

  async readPhoto(reference: PhotoReference): Promise<{ content: Buffer; mimeType: string }> {
    await this.getPhoto(reference);
    const content = await this.storage.findFile(getRemoteKey(reference));
    if (!content) {
      throw new ApiError(404, {
        code: 'photo_not_uploaded',
        message: `The server has no file for photoId ${reference.photoId}`,
      });
    }
    return { content, mimeType: await getImageMimeType(content) };
  }

  private async getPhoto(reference: PhotoReference): Promise<Photo> {
    const photo = await this.photos.findPhoto(this.database, reference);
    if (!photo) {
      throw new ApiError(404, {
        code: 'photo_not_found',
        message: `photoId ${reference.photoId} is not a synced photo of farm ${reference.farmId}`,
      });
    }
    return photo;
  }
}

async function getImageMimeType(content: Buffer): Promise<string> {
  const mimeType = (await fileTypeFromBuffer(content))?.mime ?? 'unknown';
  if (!IMAGE_MIME_TYPES.includes(mimeType)) {
    throw new ApiError(415, {
      code: 'photo_type_unsupported',
      message: `The file's type must be one of ${IMAGE_MIME_TYPES.join(', ')}, received ${mimeType}`,
    });
  }
  return mimeType;
}
