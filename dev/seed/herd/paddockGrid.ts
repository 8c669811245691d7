import type { Polygon } from '@aboio/domain/herd';
import { roundToDecimals } from '@aboio/domain/numbers';
import { memoize, range } from 'es-toolkit';

import type { Random } from '../Random.ts';

/** The north-west corner of the demo ranch, in Mato Grosso do Sul. */
const RANCH_ORIGIN = { latitude: -20.42, longitude: -53.92 };

const METERS_PER_DEGREE_LATITUDE = 110_700;
const METERS_PER_DEGREE_LONGITUDE = 104_400;
const SQUARE_METERS_PER_HECTARE = 10_000;

/** Returns adjacent quadrilaterals of about `areaHa` each, which share their fences. */
export function createPaddockGrid(paddockCount: number, areaHa: number, random: Random): Polygon[] {
  const columnCount = Math.ceil(Math.sqrt(paddockCount * 1.5));
  const cornersPerRow = columnCount + 1;
  const sideM = Math.sqrt(areaHa * SQUARE_METERS_PER_HECTARE);

  const getCorner = memoize((cornerIndex: number): Polygon[number] => {
    const southM = random.nextAround(Math.floor(cornerIndex / cornersPerRow), 0.2) * sideM;
    const eastM = random.nextAround(cornerIndex % cornersPerRow, 0.2) * sideM;
    return [
      roundToDecimals(RANCH_ORIGIN.latitude - southM / METERS_PER_DEGREE_LATITUDE, 6),
      roundToDecimals(RANCH_ORIGIN.longitude + eastM / METERS_PER_DEGREE_LONGITUDE, 6),
    ];
  });

  return range(paddockCount).map((index) => {
    const northWest = Math.floor(index / columnCount) * cornersPerRow + (index % columnCount);
    const southWest = northWest + cornersPerRow;
    return [northWest, northWest + 1, southWest + 1, southWest].map((corner) => getCorner(corner));
  });
}
