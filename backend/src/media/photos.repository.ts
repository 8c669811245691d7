import { type Photo, type PhotoReference, photoTable } from '@aboio/domain/readings';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

@Injectable()
export class PhotosRepository {
  /** Returns undefined when the row has not synced, or when it or its reading is deleted. */
  async findPhoto(
    executor: SqlExecutor,
    { farmId, photoId }: PhotoReference,
  ): Promise<Photo | undefined> {
    const { rows } = await executor.query<{ data: Photo }>(
      `SELECT photos.data
       FROM synced_rows AS photos
       JOIN synced_rows AS readings
         ON readings.farm_id = photos.farm_id AND readings.id = (photos.data ->> 'readingId')::uuid
       WHERE photos.farm_id = $1 AND photos.id = $2 AND photos.table_name = $3
         AND photos.data ->> 'deletedAt' IS NULL AND readings.data ->> 'deletedAt' IS NULL`,
      [farmId, photoId, photoTable.name],
    );
    return rows[0]?.data;
  }
}
