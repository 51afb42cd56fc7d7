import type { Localized } from '@horti/core';

/** These are read outside components too, so they stand apart from i18next, as core's refusals do. */
export const PLATFORM_MESSAGES = {
  unreachable: {
    en: 'We could not reach the exchange. Check your connection and try again.',
    pt: 'Não conseguimos falar com a bolsa. Confira sua conexão e tente de novo.',
  },
  unexpected: { en: 'Something went wrong. Try again.', pt: 'Algo deu errado. Tente de novo.' },
  offline: { en: 'You are offline. Reconnect to do this.', pt: 'Você está sem internet. Reconecte para continuar.' },
} satisfies Record<string, Localized>;
