import { type Photo, type PhotoReference, photoTable } from '@aboio/domain/readings';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

const FROM_FARM_PHOTOS = `
  FROM synced_rows AS photos
  JOIN synced_rows AS readings
    ON readings.farm_id = photos.farm_id AND readings.id = (photos.data ->> 'readingId')::uuid
  WHERE photos.farm_id = $1 AND photos.table_name = $2`;

const IS_LIVE = `photos.data ->> 'deletedAt' IS NULL AND readings.data ->> 'deletedAt' IS NULL`;

@Injectable()
export class PhotosRepository {
  /** Returns undefined when the row has not synced, or when it or its reading is deleted. */
  async findPhoto(
    executor: SqlExecutor,
    { farmId, photoId }: PhotoReference,
  ): Promise<Photo | undefined> {
    const { rows } = await executor.query<{ data: Photo }>(
      `SELECT photos.data ${FROM_FARM_PHOTOS} AND photos.id = $3 AND ${IS_LIVE}`,
      [farmId, photoTable.name, photoId],
    );
    return rows[0]?.data;
  }

  /** Returns the live photos among `photoIds` that have no `remoteKey`. */
  async listUnlinkedPhotos(
    executor: SqlExecutor,
    farmId: string,
    photoIds: string[],
  ): Promise<Photo[]> {
    const { rows } = await executor.query<{ data: Photo }>(
      `SELECT photos.data ${FROM_FARM_PHOTOS}
       AND photos.id = ANY($3) AND ${IS_LIVE} AND photos.data ->> 'remoteKey' IS NULL`,
      [farmId, photoTable.name, photoIds],
    );
    return rows.map(({ data }) => data);
  }

  /** Returns those of `photoIds` whose row or reading is deleted. An id with no row is left out. */
  async listDeletedIds(
    executor: SqlExecutor,
    farmId: string,
    photoIds: string[],
  ): Promise<string[]> {
    const { rows } = await executor.query<{ id: string }>(
      `SELECT photos.id ${FROM_FARM_PHOTOS} AND photos.id = ANY($3) AND NOT (${IS_LIVE})`,
      [farmId, photoTable.name, photoIds],
    );
    return rows.map(({ id }) => id);
  }
}
