import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('app', {
  Market: { en: 'Market', pt: 'Mercado' },
  Requests: { en: 'Requests', pt: 'Pedidos' },
  Watching: { en: 'Watching', pt: 'Acompanhando' },
  MyLots: { en: 'My lots', pt: 'Meus lotes' },
  Trades: { en: 'Trades', pt: 'Negócios' },
  KycQueue: { en: 'Identity checks', pt: 'Cadastros' },
  Operators: { en: 'Operators', pt: 'Operadores' },
  Inbox: { en: 'Inbox', pt: 'Avisos' },
  Profile: { en: 'Profile', pt: 'Perfil' },
  newListing: { en: 'New listing', pt: 'Anunciar' },
  unread_one: { en: '{{count}} unread', pt: '{{count}} não lido' },
  unread_other: { en: '{{count}} unread', pt: '{{count}} não lidos' },
  offline: {
    en: 'Offline. What you see may be out of date.',
    pt: 'Sem internet. Os dados podem estar desatualizados.',
  },
  crashed: { en: 'Something went wrong', pt: 'Algo deu errado' },
  crashedBody: {
    en: 'Your lots, trades and money are safe on the exchange.',
    pt: 'Seus lotes, negócios e valores continuam guardados na bolsa.',
  },
  restart: { en: 'Back to the start', pt: 'Voltar ao início' },
});
