import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('grading', {
  title: { en: 'Quality report', pt: 'Laudo de qualidade' },
  open: { en: 'See the full report', pt: 'Ver o laudo completo' },
  grade: { en: 'Grade {{code}}', pt: 'Classe {{code}}' },
  unclassified: { en: 'Unclassified', pt: 'Sem classe' },
  sizeDeclared: { en: 'Size declared', pt: 'Calibre declarado' },
  pieces_one: { en: '{{count}} piece seen in {{photos}} photos', pt: '{{count}} unidade vista em {{photos}} fotos' },
  pieces_other: {
    en: '{{count}} pieces seen in {{photos}} photos',
    pt: '{{count}} unidades vistas em {{photos}} fotos',
  },
  inBulk: { en: 'Judged in bulk from {{photos}} photos', pt: 'Avaliado a granel em {{photos}} fotos' },
  validUntil: { en: 'Graded on {{from}}. Valid until {{to}}.', pt: 'Emitido em {{from}}. Válido até {{to}}.' },
  expired: { en: 'This report expired on {{date}}.', pt: 'Este laudo venceu em {{date}}.' },

  size: { en: 'Size', pt: 'Calibre' },
  colour: { en: 'Colour', pt: 'Cor' },
  defects: { en: 'Defects', pt: 'Defeitos' },
  millimetres: { en: '{{mm}} mm', pt: '{{mm}} mm' },
  outOf100: { en: '{{score}}/100', pt: '{{score}}/100' },
  size_measured: {
    en: 'Nine in ten of the {{count}} measured pieces are {{mm}} mm or larger.',
    pt: 'Nove em cada dez das {{count}} unidades medidas têm {{mm}} mm ou mais.',
  },
  size_declared: {
    en: 'The photos have no scale. The seller declared {{mm}} mm or larger, and this was not measured.',
    pt: 'As fotos não têm escala. O vendedor declarou {{mm}} mm ou mais, e isso não foi medido.',
  },
  size_none: {
    en: 'No size was measured or declared, so grades that need one are not met.',
    pt: 'O calibre não foi medido nem declarado, então as classes que exigem calibre não são atingidas.',
  },
  sizeAxis: { en: 'Share of pieces by size, in mm', pt: 'Parcela das unidades por calibre, em mm' },
  colourNote: {
    en: 'How even the colour is, and how close to what this product should show.',
    pt: 'O quanto a cor é uniforme e próxima da esperada para o produto.',
  },
  stage: { en: 'Stage in the photos', pt: 'Ponto nas fotos' },
  green: { en: 'Green', pt: 'Verde' },
  turning: { en: 'Turning', pt: 'De vez' },
  ripe: { en: 'Ripe', pt: 'Maduro' },
  defectsNote: { en: '{{total}} of the visible skin.', pt: '{{total}} da casca visível.' },
  defectsNoteWithMargin: {
    en: '{{total}} ± {{margin}} of the visible skin.',
    pt: '{{total}} ± {{margin}} da casca visível.',
  },
  noDefects: { en: 'No defect was seen in the photos.', pt: 'Nenhum defeito foi visto nas fotos.' },
  rot: { en: 'Rot', pt: 'Podridão' },
  mould: { en: 'Mould', pt: 'Mofo' },
  spot: { en: 'Spots', pt: 'Manchas' },
  scar: { en: 'Scars', pt: 'Cicatrizes' },
  bruise: { en: 'Bruises', pt: 'Amassados' },
  foreign_matter: { en: 'Foreign matter', pt: 'Impurezas' },
  blemish: { en: 'Other blemishes', pt: 'Outras marcas' },

  whyNot: { en: 'Why not grade {{code}}', pt: 'Por que não é classe {{code}}' },
  missed_size: {
    en: 'Size is {{actual}} mm, and it needs {{limit}} mm.',
    pt: 'O calibre é {{actual}} mm, e o mínimo é {{limit}} mm.',
  },
  missed_noSize: {
    en: 'It needs a size of {{limit}} mm, and none is known.',
    pt: 'É preciso calibre de {{limit}} mm, e não há medida.',
  },
  missed_defects: {
    en: 'Defects cover {{actual}}%, and it allows {{limit}}%.',
    pt: 'Os defeitos somam {{actual}}%, e o limite é {{limit}}%.',
  },
  missed_rot: {
    en: 'Rot and mould cover {{actual}}%, and it allows {{limit}}%.',
    pt: 'Podridão e mofo somam {{actual}}%, e o limite é {{limit}}%.',
  },
  missed_colour: {
    en: 'Colour scores {{actual}}, and it needs {{limit}}.',
    pt: 'A nota de cor é {{actual}}, e o mínimo é {{limit}}.',
  },

  grid: { en: 'Grid used', pt: 'Tabela usada' },
  gridNote: {
    en: 'Version {{version}}. A lot gets the best grade whose every limit it meets.',
    pt: 'Versão {{version}}. O lote recebe a melhor classe cujos limites ele cumpre por inteiro.',
  },
  gradeColumn: { en: 'Grade', pt: 'Classe' },
  rotColumn: { en: 'Rot', pt: 'Podre' },
  limits: { en: 'What photos cannot show', pt: 'O que as fotos não mostram' },
  limitsBody: {
    en: 'Taste, sweetness, firmness, moisture, residues, weight and damage under the skin. Only the pieces that were photographed were graded, so check the goods when you collect them.',
    pt: 'Sabor, doçura, firmeza, umidade, resíduos, peso e danos sob a casca. Só as unidades fotografadas foram avaliadas, então confira a mercadoria na retirada.',
  },
  showMarks: { en: 'Show marks', pt: 'Mostrar marcações' },
  mismatch: { en: 'The photos seem to show a different product.', pt: 'As fotos parecem mostrar outro produto.' },
  samplePhotos: {
    en: 'Graded from sample pictures, not from real goods.',
    pt: 'Classificado com imagens de exemplo, não com mercadoria real.',
  },
  reusedPhoto: {
    en: 'Photo {{number}} was first used on {{date}}, for another lot.',
    pt: 'A foto {{number}} já foi usada em {{date}}, em outro lote.',
  },
});
