import { findDateText } from './dateCells.ts';
import { IMPORT_FIELDS, type ImportField } from './settings.ts';
import { createKeyword } from './sheet.ts';

/** Weights are only read in kg. */
export const OTHER_WEIGHT_UNIT_PATTERN = /@|\b(arrobas?|lbs?|libras?|pounds?)\b/;

const STOP_WORD_PATTERN = /\b(d[aeo]|del|em|en|of|in|kgs?)\b/g;

/**
 * Each pattern matches a whole header in Portuguese, Spanish or English, without its stop words.
 * Of two columns, the one that matches the earlier pattern gets the field: `Brinco` beats `ID`.
 */
const HEADER_PATTERNS: Record<ImportField, RegExp[]> = {
  tag: [
    /^((n|no|nro?|num|numero|id|cod|codigo) )?(brincos?|caravana|arete|crotal|(ear ?)?tag)( (visual|manejo|animal|atual|id|no?|number))?$|^(vid|idv|visual (id|tag)|(id|identificacao) visual)$/,
    /^((n|no|nro?|num|numero|id|cod|codigo) )?(animal|manejo|vaca|matriz|identificacao|identificacion|ident)( (animal|id|no|number))?$/,
    /^(no?|numero|brinco) (bezerr[ao]|cria)$/,
    /^(n|no|nro?|num|numero|number|cod|codigo)$/,
    /^id$/,
  ],
  eid: [
    /^((n|no|numero|codigo|brinco|tag) )?(eid|ide|rfid|(micro)?chip|bott?on|transponder)( (eid|rfid|eletronico))?$/,
    /^((brinco|id|identificacao|identificacion|caravana|arete) )?elec?tronic[oa]?( (id|tag))?$/,
  ],
  name: [/^(nome|nombre|name|apelido)( (animal|vaca))?$/],
  sex: [/^(sexo|sex|genero|gender|m f|sexo m f)$/],
  category: [/^(categoria|category|cat|categ)( (animal|atual))?$/, /^(classe|clase|class)$/],
  breed: [/^(raca|raza|breed)( animal| cruzamento)?$/],
  birthDate: [/^((data|dt|fecha|date) )?(nasc(imento|to)?|nacimiento|birth ?(date)?|dob|nascido)$/],
  ageMonths: [/^(idade|edad|age) (meses|months|m)$/],
  lot: [
    /^((nome|no?) )?(lote|lot)( (atual|origem|manejo|ordenha))?$/,
    /^(grupo|group|mob|rodeo|tropa)$/,
  ],
  paddock: [
    /^(piquete|pasto|curral|invernada|potrei?ro|corral|baia|paddock|pasture|pen)( atual)?$/,
    /^(manga|local|localizacao)$/,
  ],
  weightKg: [
    /^(peso (vivo )?(atual|actual)|ult(imo)? peso|peso ult(ima)? pesagem|(current|last) weight)$/,
    /^(\d+o? )?(peso|pesagem peso|(live ?)?weight|wt|pv)( vivo| animal)? ?\d*$/,
    /^(peso final|final weight|quilos)$/,
    /^(peso|weight)\b.*(@|\b(arrobas?|lbs?|libras?|pounds?))$/,
  ],
  weighingDate: [
    /^((data|dt|fecha) )?ult(im[ao])? (pesagem|pesaje)$|^(data|dt|fecha) (ult(imo)? peso|peso atual)$/,
    /^((data|dt|fecha) (\d+a? )?(pesagem|pesaje|pesada|peso)|weigh(t|ing)? date|date weighed|pesado) ?\d*$/,
    /^(data|dt|dia|fecha|date)( e)?( ?(hora|time))? ?\d*$/,
    /^(data|fecha) final$/,
  ],
  entryWeightKg: [/^(peso (entrada|inicial|compra|ingreso)|(entry|initial) weight)$/],
  entryDate: [/^((data|dt|fecha) (entrada|inicial|compra|ingreso)|entry date)$/],
  origin: [/^(origem|origen|origin|procedencia|fornecedor)$/],
  damTag: [/^((brinco|no?|numero|id) )?(mae|madre|dam|mother)( (tag|id))?$/],
  sisbov: [/^((no?|numero|codigo) )?sisbov$/],
  notes: [/^(obs|observac(ao|oes|ion|iones)|anotacoes|notas|notes?|comentarios?|comments?)$/],
  status: [/^(status|situacao|situacion)$/],
  exitDate: [/^((data|dt|fecha) (saida|salida|baixa|venda|morte)|exit date)$/],
};

export interface HeaderMatch {
  field: ImportField;
  /** 0 is the most specific. */
  rank: number;
}

export function matchHeader(header: string): HeaderMatch | null {
  const keyword = createKeyword(header.replace(findDateText(header) ?? '', ''));
  const words = keyword.replace(STOP_WORD_PATTERN, '').replace(/ +/g, ' ').trim();
  const subject = keyword === 'kg' ? 'peso' : words;
  for (const field of IMPORT_FIELDS) {
    const rank = HEADER_PATTERNS[field].findIndex((pattern) => pattern.test(subject));
    if (rank >= 0) {
      return { field, rank };
    }
  }
  return null;
}
