export const photos = {
  photo: 'Foto',
  title: 'Fotos',
  file: 'Arquivo',
  uploaded: 'Enviado',
  position: '{{position}} de {{photoCount}}',
  open: 'Ver foto {{position}}',
  remove: 'Remover foto {{position}}',
  removeTitle: 'Remover esta foto?',
  removeMessage: 'Ela sai desta leitura. Uma foto tirada pelo Aboio não fica na galeria.',
  removeAction: 'Remover',
  previous: 'Foto anterior',
  next: 'Próxima foto',
  sources: { camera: 'Tirar foto', library: 'Galeria' },
  notUploaded: {
    label: 'A caminho',
    message: 'Esta foto aparece aqui depois que o celular que a tirou sincronizar.',
  },
  notDownloaded: {
    label: 'Não baixada',
    message: 'Não foi possível baixar esta foto. Confira a internet e tente de novo.',
  },
  pending_one: '1 foto aguardando envio',
  pending_other: '{{count}} fotos aguardando envio',
  failed_one: '1 foto não foi enviada. Ela continua guardada neste celular.',
  failed_other: '{{count}} fotos não foram enviadas. Elas continuam guardadas neste celular.',
  unsent: {
    title: 'Fotos aguardando envio',
    unlisted_one: '1 foto de outra leitura ou fazenda.',
    unlisted_other: '{{count, number}} fotos de outras leituras ou fazendas.',
  },
  lostCapture: 'O Aboio fechou com a câmera aberta e a foto não foi guardada. Tire outra.',
  errors: {
    camera_denied: 'O Aboio está sem acesso à câmera. Você pode salvar a leitura sem foto.',
    camera_unresponsive:
      'A câmera travou. Feche o Aboio e abra de novo: o que você preencheu fica guardado.',
  },
} as const;
