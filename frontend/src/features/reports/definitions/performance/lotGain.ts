import { t } from '@/i18n';

import { buildRanking, buildTable, FORMATS, getLotLink, type ReportDefinition } from '../../model';
import { GAIN_TABLES, getTotalGain, listLotGains } from '../../repositories/gainRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { calculateAdg, defineLotColumn } from '../columns';
import { LABELS } from '../labels';
import { compareGains, GROUP_GAIN_COLUMNS, summarizeGain } from './groupGain';

const TEXTS = t('reports.performance.lotGain', { returnObjects: true });

export const lotGainReport: ReportDefinition = {
  id: 'lotGain',
  group: 'performance',
  icon: 'trending-up-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'paddockId', 'category'],
  defaultPeriod: 'last12Months',
  tableNames: GAIN_TABLES,
  async build(scope, filters) {
    const lots = (await listLotGains(scope, filters)).sort(compareGains);
    const getLotName = await loadNameLookup(scope, 'lots');
    return {
      ...summarizeGain(await getTotalGain(scope, filters)),
      chart: buildRanking(lots, {
        title: TEXTS.chart,
        format: FORMATS.adg,
        getLabel: (lot) => getLotName(lot.lotId),
        getValue: calculateAdg,
      }),
      table: buildTable(lots, {
        title: LABELS.lots,
        getLink: getLotLink,
        columns: [defineLotColumn('title', getLotName), ...GROUP_GAIN_COLUMNS],
      }),
    };
  },
};
