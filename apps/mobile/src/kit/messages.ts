import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('kit', {
  back: { en: 'Back', pt: 'Voltar' },
  close: { en: 'Close', pt: 'Fechar' },
  cancel: { en: 'Not now', pt: 'Agora não' },
  retry: { en: 'Try again', pt: 'Tentar de novo' },
  loading: { en: 'Loading', pt: 'Carregando' },
  loadFailed: { en: 'This did not load', pt: 'Não foi possível carregar' },
  choose: { en: 'Choose', pt: 'Escolher' },
  search: { en: 'Search', pt: 'Buscar' },
  clearSearch: { en: 'Clear search', pt: 'Limpar busca' },
  noMatches: { en: 'Nothing matches. Check the spelling.', pt: 'Nada encontrado. Confira o que digitou.' },
  leaveTitle: { en: 'Leave without saving?', pt: 'Sair sem salvar?' },
  leaveBody: { en: 'What you filled in will be lost.', pt: 'O que você preencheu será perdido.' },
  leave: { en: 'Leave', pt: 'Sair sem salvar' },
  stay: { en: 'Keep editing', pt: 'Continuar editando' },
  ended: { en: 'Ended', pt: 'Encerrado' },
  stepDone: { en: 'done', pt: 'concluído' },
  stepCurrent: { en: 'now', pt: 'agora' },
  stepAhead: { en: 'to come', pt: 'a seguir' },
  stepStopped: { en: 'stopped here', pt: 'parou aqui' },
});
