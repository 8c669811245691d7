export const weighing = {
  sources: { manual: 'Digitado', scale: 'Balança', voice: 'Voz' },
  labels: {
    weighing: 'Pesagem',
    weight: 'Peso',
    source: 'Origem do peso',
    session: 'Sessão de pesagem',
  },
  weighings: 'Pesagens',
  superseded: 'refeita no mesmo dia',
  liveArrobas: 'Arroba viva',
  form: {
    newTitle: 'Nova pesagem',
    save: 'Salvar pesagem',
    saved: 'Pesagem de {{weight}} salva',
    gain: 'Ganho',
    noPrevious: 'Sem pesagem anterior para comparar.',
    previous_one: 'Pesou {{weight}} em {{date}}, 1 dia antes.',
    previous_other: 'Pesou {{weight}} em {{date}}, {{count, number}} dias antes.',
  },
  correction: { title: 'Corrigir pesagem', saved: 'Pesagem corrigida' },
  deletion: {
    action: 'Excluir pesagem',
    title: 'Excluir esta pesagem?',
    message: 'Os {{weight}} de {{date}} saem do histórico, e o GMD do animal é recalculado.',
    done: 'Pesagem excluída',
  },
  confirmation: {
    title: 'Confirmar {{weight}}?',
    increase:
      'São {{percent}} a mais que o último peso, de {{lastWeight}}. Confira o animal e o valor.',
    decrease:
      'São {{percent}} a menos que o último peso, de {{lastWeight}}. Confira o animal e o valor.',
    confirm: 'Confirmar peso',
    cancel: 'Corrigir',
  },
  errors: {
    weight_out_of_range: 'O peso deve ficar entre 20 e 1.500 kg.',
    weight_change_unconfirmed: 'O peso mudou mais de 30% desde a última pesagem. Confira o valor.',
    weighing_before_birth: 'O animal de brinco {{tag}} ainda não tinha nascido nessa data.',
    animal_left_herd: 'O animal de brinco {{tag}} já tinha saído do rebanho nessa data.',
  },
} as const;
