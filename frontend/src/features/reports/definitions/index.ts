import type { ReportDefinition } from '../model';
import { occupationReport } from './field/occupation';
import { openProblemsReport } from './field/openProblems';
import { readingsByTypeReport } from './field/readingsByType';
import { stockingReport } from './field/stocking';
import { troughScoresReport } from './field/troughScores';
import { activityResultReport } from './finance/activityResult';
import { overduePayablesReport, receivablesReport } from './finance/aging';
import { animalResultReport } from './finance/animalResult';
import { arrobaCostReport } from './finance/arrobaCost';
import { cashFlowReport } from './finance/cashFlow';
import { costCentreExpensesReport } from './finance/costCentreExpenses';
import { lotProfitabilityReport } from './finance/lotProfitability';
import { statementReport } from './finance/statement';
import { ageBandsReport } from './herd/ageBands';
import { birthsReport } from './herd/births';
import { compositionReport } from './herd/composition';
import { herdFlowReport } from './herd/herdFlow';
import { identificationGapsReport } from './herd/identificationGaps';
import { inventoryReport } from './herd/inventory';
import { mortalityReport } from './herd/mortality';
import { movementsReport } from './herd/movements';
import { animalRankingReport } from './performance/animalRanking';
import { breedOriginGainReport } from './performance/breedOriginGain';
import { lotGainReport } from './performance/lotGain';
import { productionReport } from './performance/production';
import { targetProjectionReport } from './performance/targetProjection';
import { weightDistributionReport } from './performance/weightDistribution';
import { weightTrendReport } from './performance/weightTrend';

/** In the catalog's order. */
export const REPORT_DEFINITIONS: readonly ReportDefinition[] = [
  inventoryReport,
  ageBandsReport,
  compositionReport,
  herdFlowReport,
  movementsReport,
  birthsReport,
  mortalityReport,
  identificationGapsReport,
  lotGainReport,
  targetProjectionReport,
  animalRankingReport,
  breedOriginGainReport,
  weightTrendReport,
  weightDistributionReport,
  productionReport,
  lotProfitabilityReport,
  cashFlowReport,
  statementReport,
  animalResultReport,
  activityResultReport,
  costCentreExpensesReport,
  overduePayablesReport,
  receivablesReport,
  arrobaCostReport,
  stockingReport,
  occupationReport,
  readingsByTypeReport,
  troughScoresReport,
  openProblemsReport,
];
