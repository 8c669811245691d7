import { KG_PER_LIVE_ARROBA } from '@aboio/domain/weight';

import { splitPhrases } from './phraseLists.ts';

export const KG_PER_UNIT = new Map([
  ...splitPhrases('kg, kgs, k, quilo, quilos, kilo, kilos, quilograma, quilogramas').map(
    (unit) => [unit, 1] as const,
  ),
  ...splitPhrases('@, arroba, arrobas, aroba, arobas').map(
    (unit) => [unit, KG_PER_LIVE_ARROBA] as const,
  ),
]);

/** A number before one of these words is neither a tag nor a weight. */
export const OTHER_UNITS = new Set(
  splitPhrases(`dia, dias, semana, semanas, mes, meses, ano, anos, h, hora, horas, minutos, litro, litros,
    ml, gramas, toneladas, metro, metros, hectares, saco, sacos, cabeca, cabecas`),
);
