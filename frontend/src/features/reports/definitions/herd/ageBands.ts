import { countCompletedMonths } from '@aboio/domain/calendar';
import type { Sex } from '@aboio/domain/herd';
import { AGE_BANDS, type AgeBand, getAgeBand } from '@aboio/domain/reports';
import { groupBy, sumBy } from 'es-toolkit';

import { UNASSIGNED } from '@/features/herd/animalQuery';
import { t } from '@/i18n';
import type { RouteLink } from '@/navigation/routes';

import {
  buildTable,
  defineColumn,
  FORMATS,
  getAnimalListLink,
  type ReportDefinition,
} from '../../model';
import { listActiveAnimalGroups } from '../../repositories/inventoryRepository';
import { LABELS } from '../labels';

const TEXTS = t('reports.herd.ageBands', { returnObjects: true });

export const ageBandsReport: ReportDefinition = {
  id: 'ageBands',
  group: 'herd',
  icon: 'calendar-outline',
  texts: TEXTS,
  filterNames: ['lotId', 'paddockId', 'category'],
  tableNames: ['animals'],
  async build(scope, filters) {
    const groups = await listActiveAnimalGroups(scope, filters, ['birthDate', 'sex']);
    const groupsByBand = groupBy(groups, ({ birthDate }) =>
      getAgeBand(birthDate === null ? null : countCompletedMonths(birthDate, scope.today)),
    );
    function countHead(band: AgeBand, sex: Sex): number {
      return sumBy(groupsByBand[band] ?? [], (group) => (group.sex === sex ? group.headCount : 0));
    }
    function getBandLink({ band }: { band: AgeBand }): RouteLink | null {
      const birthDates = (groupsByBand[band] ?? []).map((group) => group.birthDate);
      if (birthDates.length === 0) {
        return null;
      }
      return getAnimalListLink(
        TEXTS.bands[band],
        filters,
        band === 'unknown'
          ? { birthDate: UNASSIGNED }
          : { minBirthDate: birthDates[0], maxBirthDate: birthDates.at(-1) },
      );
    }
    const unknownCount = countHead('unknown', 'M') + countHead('unknown', 'F');
    const rows = AGE_BANDS.filter((band) => band !== 'unknown' || unknownCount > 0).map((band) => ({
      band,
      maleCount: countHead(band, 'M'),
      femaleCount: countHead(band, 'F'),
    }));
    const maleCount = sumBy(rows, (row) => row.maleCount);
    const femaleCount = sumBy(rows, (row) => row.femaleCount);

    return {
      hero: { label: LABELS.herd, value: maleCount + femaleCount, format: FORMATS.head },
      kpis: [
        { label: LABELS.males, value: maleCount, format: FORMATS.head },
        { label: LABELS.females, value: femaleCount, format: FORMATS.head },
      ],
      notice:
        unknownCount > 0 ? t('reports.herd.ageBands.unknownAge', { count: unknownCount }) : null,
      chart: {
        kind: 'columns',
        title: TEXTS.chart,
        format: FORMATS.head,
        labels: rows.map((row) => TEXTS.axis[row.band]),
        series: [
          { name: LABELS.males, values: rows.map((row) => row.maleCount) },
          { name: LABELS.females, values: rows.map((row) => row.femaleCount) },
        ],
      },
      table: buildTable(groups.length > 0 ? rows : [], {
        title: TEXTS.table,
        getLink: getBandLink,
        columns: [
          defineColumn('title', TEXTS.band, (row) => TEXTS.bands[row.band]),
          defineColumn('detail', LABELS.males, (row) => row.maleCount, FORMATS.count),
          defineColumn('detail', LABELS.females, (row) => row.femaleCount, FORMATS.count),
          defineColumn(
            'value',
            LABELS.headCount,
            (row) => row.maleCount + row.femaleCount,
            FORMATS.head,
          ),
        ],
      }),
    };
  },
};
