import type { CalendarDate } from '@aboio/domain/calendar';
import { milkingTable } from '@aboio/domain/milk';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { LactationCard } from './components/LactationCard';
import { MILK_DESCRIBERS } from './describers';
import { milkByCowReport } from './reports/milkByCow';
import { milkByDayReport } from './reports/milkByDay';
import { MILKING_TABLES } from './repositories/milkRepository';
import { MilkScreen } from './screens/MilkScreen';
import { listMilkEntries } from './services/lactation';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** `date` defaults to today. `animalId` opens that cow's entry. */
    Milk: { date?: CalendarDate; animalId?: string };
  }
}

export const milkFeature: Feature = {
  screens: [{ name: 'Milk', component: MilkScreen, isAllowed: milkingTable.canRead }],
  animalDetailSections: [{ order: 10, component: LactationCard }],
  animalTimelineSources: [
    {
      label: t('milk.title'),
      order: 16,
      tableNames: MILKING_TABLES,
      isAllowed: milkingTable.canRead,
      listEntries: listMilkEntries,
    },
  ],
  reports: [milkByDayReport, milkByCowReport],
  tableDescribers: MILK_DESCRIBERS,
};
