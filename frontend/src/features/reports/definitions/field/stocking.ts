import { calculateRatio } from '@aboio/domain/reports';
import {
  calculateFarmStocking,
  calculateStockingRate,
  getOccupancyLevel,
  type Occupancy,
} from '@aboio/domain/stocking';
import { compact, orderBy, sumBy } from 'es-toolkit';

import { formatLotName, formatPaddockName } from '@/features/herd/labels';
import { listPaddockSummaries } from '@/features/paddocks/repositories/paddockRepository';
import { t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  defineNumberFormat,
  FORMATS,
  getPaddockLink,
  NOT_APPLICABLE,
  type ReportDefinition,
} from '../../model';
import { describeUnweighedAnimals, joinNotices, LABELS } from '../labels';

const TEXTS = t('reports.field.stocking', { returnObjects: true });
const ANIMAL_UNIT_RATE_FORMAT = defineNumberFormat(2, t('reports.units.animalUnitsPerHa'));
const HEAD_RATE_FORMAT = defineNumberFormat(2, t('reports.units.headPerHa'));

function isOverCapacity(occupancy: Occupancy): boolean {
  return getOccupancyLevel(occupancy) === 'overCapacity';
}

export const stockingReport: ReportDefinition = {
  id: 'stocking',
  group: 'field',
  icon: 'grass',
  texts: TEXTS,
  filterNames: ['lotId', 'paddockId'],
  tableNames: ['animals', 'lots', 'paddocks'],
  async build(scope, { lotId, paddockId }) {
    const paddocks = (await listPaddockSummaries(scope))
      .filter((paddock) => paddockId === null || paddock.id === paddockId)
      .filter(({ groups }) => lotId === null || groups.some((group) => group.lotId === lotId))
      .map((paddock) => ({
        ...paddock,
        ...calculateStockingRate(paddock),
        paddockId: paddock.id,
        name: formatPaddockName(paddock.name),
      }));
    const total = calculateFarmStocking(paddocks);
    const overCapacityCount = paddocks.filter(isOverCapacity).length;
    const unmeasuredCount = paddocks.filter((paddock) => paddock.areaHa === null).length;

    return {
      hero: { label: TEXTS.hero, value: total.animalUnitsPerHa, format: ANIMAL_UNIT_RATE_FORMAT },
      kpis: [
        { label: TEXTS.headRate, value: total.headPerHa, format: HEAD_RATE_FORMAT },
        { label: TEXTS.area, value: total.areaHa, format: FORMATS.hectares },
        { label: TEXTS.overCapacityCount, value: overCapacityCount, format: FORMATS.count },
      ],
      notice: joinNotices(
        unmeasuredCount > 0 && t('reports.field.stocking.unmeasured', { count: unmeasuredCount }),
        describeUnweighedAnimals(
          sumBy(paddocks, (paddock) => paddock.headCount - paddock.weighedCount),
        ),
      ),
      chart: buildRanking(
        paddocks.filter((paddock) => paddock.headCount > 0),
        {
          title: TEXTS.chart,
          format: ANIMAL_UNIT_RATE_FORMAT,
          getLabel: (paddock) => paddock.name,
          getValue: (paddock) => paddock.animalUnitsPerHa,
        },
      ),
      table: buildTable(
        orderBy(
          paddocks,
          [(paddock) => paddock.animalUnitsPerHa ?? 0, 'headCount'],
          ['desc', 'desc'],
        ),
        {
          title: LABELS.paddocks,
          getLink: getPaddockLink,
          columns: [
            defineColumn('title', LABELS.paddock, (row) => row.name),
            defineColumn('subtitle', LABELS.lots, (row) =>
              compact(row.groups.map((group) => formatLotName(group.lotName))).join(', '),
            ),
            defineColumn(
              'detail',
              TEXTS.area,
              (row) => row.areaHa ?? TEXTS.noArea,
              FORMATS.hectares,
            ),
            defineColumn('subtitle', LABELS.status, (row) =>
              isOverCapacity(row) ? TEXTS.overCapacity : NOT_APPLICABLE,
            ),
            defineColumn('detail', LABELS.headCount, (row) => row.headCount, FORMATS.count),
            defineColumn(
              'detail',
              TEXTS.capacityUse,
              (row) => calculateRatio(row.headCount, row.capacityHead),
              FORMATS.percent,
            ),
            defineColumn('caption', TEXTS.headRate, (row) => row.headPerHa, HEAD_RATE_FORMAT),
            defineColumn(
              'value',
              TEXTS.animalUnitRate,
              (row) => row.animalUnitsPerHa,
              ANIMAL_UNIT_RATE_FORMAT,
            ),
          ],
        },
      ),
    };
  },
};
