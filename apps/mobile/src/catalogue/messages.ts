import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('catalogue', {
  diameter: { en: 'Size class (diameter)', pt: 'Calibre (diâmetro)' },
  length: { en: 'Size class (length)', pt: 'Calibre (comprimento)' },
  classBetween: { en: '{{from}} to {{to}} mm', pt: '{{from}} a {{to}} mm' },
  classFrom: { en: '{{from}} mm or more', pt: '{{from}} mm ou mais' },
  notDeclared: { en: 'Not declared', pt: 'Não declarar' },
});
