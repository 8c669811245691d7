import { combinePhrases, conjugateVerbs, definePhrases, inflectAdjectives } from './phraseLists.ts';

const VERBS = [
  definePhrases(
    'weighVerb',
    'pesar, apesar, pese, pesei, pesamos, pesado, pesada, pesagem, repesar, balanca',
  ),
  definePhrases(
    'registerVerb',
    `cadastro, incluir, inclui, inclua, inserir, insere, insira, criar, crie, nasceu, nascido,
    nascida, nascimento, nascer, pariu, deu cria, brincar, brinquei, brincamos`,
    conjugateVerbs('cadastrar, cadastar'),
    combinePhrases('dar, da, dei', 'entrada'),
    combinePhrases('abre, abrir, faz, fazer', 'ficha, a ficha, uma ficha'),
    combinePhrases('nasceu, nascido, nascida, pariu, deu cria', 'ontem'),
  ),
  definePhrases(
    'addVerb',
    'novo, nova, chegou, que comprei, que eu comprei, no sistema, no aplicativo, no app',
    conjugateVerbs('adicionar, acrescentar'),
  ),
  definePhrases(
    'recordVerb',
    'registro, marca, marcar, marque',
    conjugateVerbs('registrar, anotar, lancar, gravar, salvar, apontar, atualizar, alterar'),
  ),
  definePhrases('readVerb', 'leitura, ler, vistoria, ronda, ocorrencia, conferi, olhei'),
  definePhrases(
    'moveVerb',
    `mover, move, mova, movi, moveu, movemos, movendo, transferir, transfere, transfira,
    transferi, transferiu, transferimos, transferencia, mudanca, movimentacao, remanejo, troque,
    troquei, toque, toquei, coloque, coloquei, poe, ponha, pus, conduzir, conduz, devolve, devolver,
    devolvi, recolhe, recolher, recolhi, traz, trazer, trouxe, descer, desci, sobe, subir, subi,
    desceu, subiu, saiu, joguei, larguei, tange, tanger, tangi`,
    inflectAdjectives('movido, transferido'),
    // Alone, "solta" is an adjective and "desce" sounds like "desse".
    combinePhrases('solta, desce', 'o, a, os, as, ele, ela'),
    ['e solta'],
    conjugateVerbs(`mudar, passar, levar, mandar, trocar, tocar, botar, colocar, jogar, soltar, apartar,
      remanejar, movimentar, tirar, juntar, voltar, entrar, separar, deslocar, rodar, manejar,
      largar, empurrar, encaminhar, retornar`),
  ),
];

const NOUNS = [
  definePhrases(
    'tagCue',
    'brinco, brincos, brinca, bringo, brico, numero, nº, n, tag, etiqueta, identificacao, codigo',
  ),
  definePhrases(
    'weightCue',
    'peso, pesa, pesou, pesando, deu, dando, bateu, batendo, marcou, marcando, fechou, acusou',
  ),
  definePhrases('scoreCue', 'nota, escore, score, escor, pontuacao, grau, nivel'),
  definePhrases(
    'animal',
    'animal, bicho, res, cabeca',
    inflectAdjectives('pintado, malhado, preto, vermelho, chifrudo'),
    ['mocha'],
  ),
  definePhrases(
    'herd',
    `gado, boiada, rebanho, vacada, bezerrada, garrotada, novilhada, animais, cabecas, bichos,
    bois, vacas, novilhas, garrotes, bezerros, bezerras, touros, terneiros, terneiras`,
  ),
];

const FUNCTION_WORDS = [
  definePhrases('article', 'o, a, os, as, uma, esse, essa, este, esses, aquele, aquela'),
  definePhrases(
    'to',
    'para, pra, pro, pras, pros, pa, ao, ate',
    combinePhrases('vao', 'para, pra, pro'),
    combinePhrases('pra junto, para junto, pra dentro, para dentro', 'do, da, dos, das'),
  ),
  definePhrases('from', 'do, da, dos, das, desse, dessa'),
  definePhrases('of', 'de'),
  definePhrases('in', 'no, na, nos, nas, em, dentro do, dentro da'),
  definePhrases('with', 'com'),
  definePhrases(
    'filler',
    `e, eh, era, sao, ta, tao, esta, estao, foi, foram, ficou, fica, tem, anda, continua,
    amanheceu, apareceu, veio, ai, aqui, ali, la, ja, so, mais, mas, muito, todo, toda, todos, todas,
    tudo, inteiro, bastante, demais, totalmente, hoje, agora, cedo, entao, olha, oh, ah, hum, ne, viu,
    uai, tche, bah, oxe, eita, sim, que, ele, ela, dele, dela, eu, me, mesmo, quero, fazer, faz, vi,
    achei, encontrei, favor, por favor, pra mim, para mim, pode, aboio, bom dia, boa tarde, de novo,
    de volta, outra vez, vivo, atual, certo, correto, sexo, categoria, raca, lote, pasto, piquete,
    isso, como, ainda, tambem, mais uma,
    obrigado, patrao, a gente, falei, disse, rapaz, pessoal, outro, outra, proximo, proxima,
    acabei de, acabou de, junto, pela, pelo, sem cadastro, nao tem cadastro, nao ta cadastrado,
    nao ta cadastrada, vixe, oxente, visse, puro, pura, moco, compadre, chefe, nossa, pronto, agorinha`,
  ),
  definePhrases('no', 'nao, negativo'),
  definePhrases(
    'correction',
    `quer dizer, quis dizer, digo, alias, ou melhor, na verdade, corrigindo, corrige, corrigir,
    corrija, correcao, desculpa, perdao, errei, errado, minto, ops, opa, pera, perai, espera`,
    combinePhrases('entendeu, voce entendeu, ouviu, escutou, anotou, li', 'errado, mal'),
  ),
  definePhrases('pause', 'virgula, ponto final', [',']),
];

/** Words which show that a phrase does not state something to record now. */
const NON_COMMAND_WORDS = [
  definePhrases(
    'negation',
    'nem, nunca, ninguem, nenhum, nenhuma, sem, num ta, parou de, sarou, curou, melhorou',
  ),
  definePhrases(
    'question',
    `?, quanto, quantos, quanta, quantas, qual, quais, cade, onde, quando, quem, sera,
    como ta, como esta, como e, como anda, o que, sabe, mostra, mostrar, consultar, buscar, procurar, relatorio`,
  ),
  definePhrases(
    'doubt',
    `se, acho, talvez, deve, devia, deveria, queria, ia, uns, umas, mais ou menos, chuto, quase,
    tomara, media, total, meta, mais de, menos de, acima de, abaixo de, menos, mais que, a mais,
    e pouco, e poucos, e pico, e tanto, e tantos, por volta de, exceto, parece`,
  ),
  definePhrases(
    'past',
    `ontem, anteontem, pesava, tinha, tava, estava, esqueci,
    semana passada, mes passado, ano passado, ultima vez,
    ja foi pesado, ja foi pesada, ta cadastrado, ta cadastrada, esta cadastrado, esta cadastrada`,
  ),
  definePhrases(
    'future',
    `amanha, depois, mais tarde, que vem, proxima semana, proximo mes, daqui a, segunda, terca,
    quarta, quinta, sexta, sabado, domingo, vou, vao, precisa, precisamos, precisando, tem que,
    temos que, tenho que, falta, lembra, lembrar, vai dar, vai pesar, vai bater, vai chegar, vai ser`,
  ),
  definePhrases('intention', 'vai, vamos, bora, preciso'),
  definePhrases(
    'otherTask',
    `comprei, comprar, compra, compramos, comprou, vendi, vender, vende, venda, vendeu,
    vendemos, vendido, vendida, paguei, pagar, pagamento, recebi, despesa, reais, preco, custa, custou,
    frigorifico, abate, leilao, morreu, morte, morto, morta, cio, ganhou, perdeu, engordou, emagreceu,
    excluir, exclui, remover, remove, desfazer, desfaz, esquece, limpei, lavei`,
    combinePhrases('limpa, baixa, seca, cancela', 'o, a, esse, essa'),
    ['solta a porteira'],
    conjugateVerbs('cancelar, apagar, vacinar, vermifugar, inseminar, castrar'),
    [
      'consertei',
      'consertou',
      'consertamos',
      'consertaram',
      'arrumei',
      'arrumou',
      'arrumamos',
      'arrumaram',
    ],
  ),
];

export const MARKER_PHRASES = [...VERBS, ...NOUNS, ...FUNCTION_WORDS, ...NON_COMMAND_WORDS];
