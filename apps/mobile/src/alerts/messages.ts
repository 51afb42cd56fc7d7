import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('alerts', {
  watch: { en: 'Watch this lot', pt: 'Acompanhar este lote' },
  watchHint_spot: { en: 'Hear if its price drops.', pt: 'Saiba se o preço baixar.' },
  watchHint_auction: { en: 'Hear 15 minutes before it ends.', pt: 'Receba um aviso 15 minutos antes do fim.' },
  save: { en: 'Tell me of new lots', pt: 'Avisar de novos lotes' },
  saved: { en: 'Search saved', pt: 'Busca salva' },
  searches: { en: 'Saved searches', pt: 'Buscas salvas' },
  noSearches: {
    en: 'Filter the market and save the search, to hear when a matching lot opens.',
    pt: 'Filtre o mercado e salve a busca para saber quando entrar um lote assim.',
  },
  remove: { en: 'Delete the search {{search}}', pt: 'Apagar a busca {{search}}' },
  spot: { en: 'Fixed price', pt: 'Preço fixo' },
  auction: { en: 'Auction', pt: 'Leilão' },
  measured: { en: 'Measured size', pt: 'Calibre medido' },
  anyLot: { en: 'Any lot', pt: 'Qualquer lote' },
});
