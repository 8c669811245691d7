import { definePhrases } from './phraseLists.ts';

export const CATEGORY_PHRASES = [
  definePhrases(
    { value: 'bezerro', sex: 'M' },
    'bezerro, bizerro, bezerrinho, terneiro, terneirinho',
  ),
  definePhrases(
    { value: 'bezerro', sex: 'F' },
    'bezerra, bizerra, bezerrinha, terneira, terneirinha',
  ),
  definePhrases({ value: 'garrote', sex: 'M' }, 'garrote, garrotinho, novilho'),
  definePhrases({ value: 'boi', sex: 'M' }, 'boi, boizinho, boizao'),
  definePhrases({ value: 'touro', sex: 'M' }, 'touro, toro, tourinho, reprodutor, marrua'),
  definePhrases({ value: 'novilha', sex: 'F' }, 'novilha, novilia, novia, garrota, vaquilhona'),
  definePhrases({ value: 'vaca', sex: 'F' }, 'vaca, vaca seca, vaquinha, matriz'),
];

export const SEX_PHRASES = [
  definePhrases('M', 'macho, machinho, masculino'),
  definePhrases('F', 'femea, femia, feminino'),
];
