export const lots = {
  title: 'Lotes',
  new: 'Novo lote',
  search: 'Buscar lote',
  active: 'Lotes ativos',
  inactive: 'Encerrados',
  deleted: 'excluído',
  empty: {
    title: 'Separe o gado em lotes',
    message: 'Cria, recria, engorda ou leite: veja cabeças, peso médio e GMD de cada lote.',
  },
  form: {
    editTitle: 'Editar lote',
    namePlaceholder: 'Ex.: Engorda 1',
    save: 'Salvar lote',
    saved: 'Lote salvo',
  },
  detail: {
    liveArrobas: 'Arrobas de peso vivo',
    totalWeight: '{{weight}} · {{animalUnits}} UA',
    viewAnimals: 'Ver os animais',
    paddocks: 'Onde está',
    move: 'Movimentar lote',
    moveIn: 'Trazer animais',
    sell: 'Vender o lote',
    inactiveNotice: 'Este lote está encerrado. Ele continua no histórico e nos relatórios.',
    deletedNotice: 'Este lote foi excluído e não recebe mais animais.',
  },
  deactivate: {
    action: 'Encerrar lote',
    description: 'Deixa de receber animais. Pode ser reaberto.',
    done: 'Lote encerrado',
  },
  activate: {
    action: 'Reabrir lote',
    description: 'Volta a receber animais.',
    done: 'Lote reaberto',
  },
  delete: {
    action: 'Excluir lote',
    title: 'Excluir {{name}}?',
    message: 'O lote sai da lista em todos os celulares. O nome continua no histórico.',
    done: 'Lote excluído',
  },
  errors: {
    lot_name_in_use: 'Já existe um lote chamado {{name}}.',
    lot_has_animals: 'Este lote ainda tem animais. Mova todos para outro lote antes.',
  },
} as const;
