import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('places', {
  typeTown: { en: 'Type the town', pt: 'Digite a cidade' },
  useMyPosition: { en: 'Use my location', pt: 'Usar minha localização' },
  noPosition: {
    en: 'We could not get your location. Type the town instead.',
    pt: 'Não conseguimos obter sua localização. Digite a cidade.',
  },
});
