import { combinePhrases, definePhrases, inflectAdjectives } from './phraseLists.ts';

const FEEDS = 'sal, racao, trato, comida, silagem, suplemento, mineral, proteinado, milho, feno';
const LACK_PREFIXES = `sem, nao tem, nao tem mais, falta, falta de, faltando, faltou, nada de,
  sem nada de, num tem, nao chega, nao ta chegando, nao sai, nao ta saindo, nao ta caindo`;
const NOT_PREFIXES = 'nao, nao ta, nao esta, nao quer, parou de, sem';

export const SUBJECT_PHRASES = [
  definePhrases('trough', 'cocho, cocha, colcho, coucho, cocheira, comedouro, saleiro'),
  definePhrases('feed', FEEDS),
  definePhrases(
    'water',
    `agua, d agua, aguada, bebedouro, bebedor, bebedoro, acude, assude, represa,
    barragem, tanque, caixa d agua, caixa de agua, reservatorio, cacimba, poco, corrego, riacho, sanga,
    lagoa, nascente, barreiro, pileta, boia, cano, cocho de agua, cocho d agua, ponto de agua`,
  ),
  definePhrases(
    'fence',
    'cerca, arame, aramado, alambrado, mourao, mouroes, moirao, palanque, estaca, lasca, fio',
  ),
  definePhrases('gate', 'porteira, portera, portao, cancela, colchete, tronqueira'),
  definePhrases(
    'structure',
    `estrutura, infraestrutura, brete, tronco, embarcador, embarcadouro, seringa, galpao,
    barracao, telhado, cobertura, ponte, mata burro, bomba, cata vento, moinho, sombrite, placa solar`,
  ),
];

export const CONDITION_PHRASES = [
  definePhrases(
    'ok',
    `ok, bom, boa, bem, normal, em ordem, tudo certo, beleza, funcionando, saudavel,
    sem problema, sem problemas`,
    inflectAdjectives('sadio, otimo, perfeito'),
  ),
  definePhrases('clean', 'limpinho, limpinha', inflectAdjectives('limpo')),
  definePhrases(
    'empty',
    'acabou, nada, sem nada, nao tem nada, nao sobrou nada, sem sobra, comeram tudo, comeu tudo, lambeu, lamberam, raparam, zerou',
    inflectAdjectives('vazio, lambido, zerado, rapado, raspado'),
  ),
  definePhrases('noFeed', 'sem abastecer', combinePhrases(LACK_PREFIXES, FEEDS)),
  definePhrases(
    'scraps',
    `resto, restos, restinho, com sobra, so sobra, sobras, farelo, migalha, finalzinho, no fim, quase vazio,
    quase vazia, quase nada, quase sem nada, quase acabando, quase no fim`,
    combinePhrases('quase sem', FEEDS),
  ),
  definePhrases(
    'low',
    `pouco, pouca, pouquinho, pouquinha, baixo, baixa, baixou, baixando, acabando, secando,
    raso, rasa, quase seco, quase seca, quase secando, quase sem agua, menos da metade`,
  ),
  definePhrases('half', 'metade, meio, meia, meio cheio, meio vazio'),
  definePhrases('full', 'ate a boca', inflectAdjectives('cheio, cheinho, lotado, intacto')),
  definePhrases('fullOfWater', 'cheio de agua, cheia de agua, cheio d agua'),
  definePhrases(
    'dirty',
    'lodo, limo, lama, barro, sujeira, verde, espuma, fedendo',
    inflectAdjectives('sujo, imundo, barrento, turvo, esverdeado, enlameado'),
  ),
  definePhrases('dry', 'secou', inflectAdjectives('seco, sequinho, esturricado')),
  definePhrases('noWater', 'sem uma gota', combinePhrases(LACK_PREFIXES, 'agua')),
  definePhrases(
    'leaking',
    'vazando, vazamento, vazou, vaza, pingando, transbordando, derramando, furou',
    inflectAdjectives('furado'),
    combinePhrases('perdendo, jorrando, escorrendo, minando', 'agua'),
  ),
  definePhrases(
    'lame',
    'mancando, manca, manco, mancou, manqueira, manquejando, claudicando, coxeando, puxando a perna',
  ),
  definePhrases(
    'injured',
    'ferimento, corte, sangrando, machucou, se machucou, cortou, se cortou, fratura, chifrada',
    inflectAdjectives('machucado, ferido'),
    combinePhrases('quebrou', 'a perna, a pata, o chifre'),
    combinePhrases('perna, pata, chifre, casco, orelha', 'quebrado, quebrada, cortado, cortada'),
  ),
  definePhrases(
    'sick',
    `doente, doentes, adoeceu, febre, diarreia, tosse, tossindo, triste, tristeza, babando,
    mastite, pneumonia, passando mal, caganeira, mamite, timpanismo`,
    inflectAdjectives('amuado, abatido, adoentado, empanzinado, intoxicado'),
    combinePhrases(NOT_PREFIXES, 'come, comer, comendo, levanta, levantar'),
  ),
  definePhrases(
    'thin',
    'emagrecendo, magreza, couro e osso, couro e o osso, pele e osso, so o osso, costela aparecendo',
    inflectAdjectives('magro, magrinho, magrelo, desnutrido'),
  ),
  definePhrases(
    'parasites',
    'carrapato, carrapatos, carrapatado, carrapatada, bicheira, bichera, berne, bernes, mosca, moscas, verme, vermes, piolho, sarna, parasita, parasitas',
  ),
  definePhrases(
    'missing',
    'sumiu, desapareceu, fugiu, escapou, faltando, nao achei, nao encontrei, nao apareceu',
    inflectAdjectives('sumido, desaparecido, perdido'),
  ),
  definePhrases(
    'broken',
    `quebrou, quebraram, caiu, caindo, arrebentou, rebentou, arrebentaram, estourou, rompeu,
    rachou, derrubou, derrubaram, desabou, cedeu, queimou, estragou, pifou, podre, buraco, defeito,
    no chao, sem choque, dano, arrancou, destelhou, entortou, apodreceu, partiu, torou, tombou, despencou, soltou, trincou`,
    inflectAdjectives(`quebrado, caido, arrebentado, rebentado, estourado, rompido, rachado, trincado,
      danificado, estragado, derrubado, cortado, queimado, frouxo, bambo, solto, emperrado, partido,
      torado, tombado`),
    combinePhrases(NOT_PREFIXES, 'funciona, funcionar, funcionando, fecha, fechar, fechando, liga'),
  ),
  definePhrases(
    'other',
    'quase cheio, mais da metade, ruim, problema',
    inflectAdjectives('aberto, molhado, mofado, empedrado, entupido, atolado, inchado'),
  ),
];
