import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('notifications', {
  title: { en: 'Inbox', pt: 'Avisos' },
  markAllRead: { en: 'Mark all as read', pt: 'Marcar como lidos' },
  unread: { en: 'Unread', pt: 'Não lido' },
  dismiss: { en: 'Dismiss', pt: 'Dispensar' },
  empty: { en: 'Nothing new', pt: 'Nenhum aviso ainda' },
  emptyBody: {
    en: 'Reports, bids, sales and payments are announced here as they happen.',
    pt: 'Laudos, lances, vendas e pagamentos aparecem aqui na hora.',
  },
});
