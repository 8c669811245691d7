import type { CalendarDate } from '@aboio/domain/calendar';
import type { MemberFarm } from '@aboio/domain/farms';
import type { Period } from '@aboio/domain/finance';
import type { Category } from '@aboio/domain/herd';
import type { PeriodPreset } from '@aboio/domain/reports';

import type { IconName } from '@/components/ui';
import type { FarmScope } from '@/database/context';

import type { Report } from './report';

/** In the catalog's order. The `finance` group also needs the finance permission. */
export const REPORT_GROUPS = [
  'herd',
  'performance',
  'finance',
  'field',
  'health',
  'breeding',
  'milk',
] as const;
export type ReportGroup = (typeof REPORT_GROUPS)[number];

/** Null is a filter that is off, or that the report does not show. */
export interface ReportFilters {
  period: Period;
  lotId: string | null;
  paddockId: string | null;
  category: Category | null;
  costCentreId: string | null;
  accountId: string | null;
  targetWeightKg: number;
}
export type ReportFilterName = keyof ReportFilters;

export interface ReportScope extends FarmScope {
  farm: MemberFarm;
  today: CalendarDate;
}

interface ReportTexts {
  title: string;
  /** What the report answers, shown below its title in the catalog. */
  question: string;
  /** Further words that find the report in the catalog. */
  keywords?: string;
  /** The paragraphs of "Como é calculado". */
  method: readonly string[];
  /** What to record, shown when the table has no rows. */
  empty: string;
  /** For a report in which no rows means no problem. */
  emptyTitle?: string;
}

export interface ReportDefinition {
  id: string;
  group: ReportGroup;
  icon: IconName;
  texts: ReportTexts;
  /** The filters that the screen shows. Each one must change the result. */
  filterNames: readonly ReportFilterName[];
  /** The default is `cropYear`. */
  defaultPeriod?: PeriodPreset;
  defaultCategory?: Category;
  /** Lets the period run past today, where it otherwise stops. */
  includesFuture?: boolean;
  /** The tables that `build` reads. */
  tableNames: readonly string[];
  build: (scope: ReportScope, filters: ReportFilters) => Promise<Report>;
}

declare module '@/registry/feature' {
  interface Contributions {
    reports: ReportDefinition;
  }
}
