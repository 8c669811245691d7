import { sumBy } from 'es-toolkit';

import { roundToDecimals } from '../numbers/index.ts';
import { convertToLiveArrobas } from '../weight/index.ts';

/** The live weight that a lot held, received and gave up in a period. */
export interface StockFlow {
  openingKg: number;
  /** The first weights of bought and registered animals. */
  inflowKg: number;
  /** Received from other lots, less what was sent to them. It sums to 0 over the farm. */
  netTransferKg: number;
  soldKg: number;
  closingKg: number;
}

/** A birth adds to production and a death takes from it, both through the closing stock. */
function calculateProductionKg(flow: StockFlow): number {
  return flow.closingKg - flow.openingKg - flow.inflowKg - flow.netTransferKg + flow.soldKg;
}

/** Rounds to the gram, so that weights that cancel out give exactly 0. */
export function sumProducedArrobas(flows: readonly StockFlow[]): number {
  return convertToLiveArrobas(roundToDecimals(sumBy(flows, calculateProductionKg), 3));
}
