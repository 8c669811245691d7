import { z } from 'zod';

import { defineTable, FIELD_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';

export const MAX_PHOTOS_PER_READING = 5;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** The name of the multipart part that holds the image in `POST /media`. */
export const MEDIA_FILE_FIELD = 'file';

/** The photo points to its reading, so photos added to one reading on two phones are all kept. */
export const photoTable = defineTable({
  name: 'photos',
  fields: z.strictObject({
    readingId: idSchema,
    /** Null until the server has the file, which is then at `GET /media/<remoteKey>`. */
    remoteKey: z.string().nullable().default(null),
  }),
  references: { readingId: ['readings'] },
  immutableFields: ['readingId'],
  serverFields: ['remoteKey'],
  ...FIELD_POLICY,
});
export type Photo = RowOf<typeof photoTable>;

export const photoReferenceSchema = z.object({ farmId: idSchema, photoId: idSchema });
export type PhotoReference = z.infer<typeof photoReferenceSchema>;

export const uploadResponseSchema = z.object({ remoteKey: z.string() });
export type UploadResponse = z.infer<typeof uploadResponseSchema>;
