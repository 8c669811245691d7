import { z } from 'zod';

import { areaHaSchema } from '../farms/index.ts';
import { defineTable, HERD_POLICY, type RowOf } from '../tables/index.ts';
import { nameSchema } from '../text/index.ts';

export const MAX_POLYGON_POINT_COUNT = 2000;
export const MAX_CAPACITY_HEAD = 1_000_000;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** `[latitude, longitude]` vertices. The first vertex is not repeated at the end. */
export const polygonSchema = z
  .array(z.tuple([latitudeSchema, longitudeSchema]))
  .min(3, 'polygon_invalid')
  .max(MAX_POLYGON_POINT_COUNT, 'polygon_invalid');
export type Polygon = z.infer<typeof polygonSchema>;

export const paddockTable = defineTable({
  name: 'paddocks',
  fields: z.strictObject({
    name: nameSchema,
    areaHa: areaHaSchema.nullable().default(null),
    capacityHead: z
      .int('number_invalid')
      .min(1, 'capacity_out_of_range')
      .max(MAX_CAPACITY_HEAD, 'capacity_out_of_range')
      .nullable()
      .default(null),
    polygon: polygonSchema.nullable().default(null),
  }),
  ...HERD_POLICY,
});
export type Paddock = RowOf<typeof paddockTable>;
