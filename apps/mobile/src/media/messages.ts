import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('media', {
  photo: { en: 'Photo', pt: 'Foto' },
  photoOf: { en: 'Photo {{number}} of {{total}}', pt: 'Foto {{number}} de {{total}}' },
  previous: { en: 'Previous photo', pt: 'Foto anterior' },
  next: { en: 'Next photo', pt: 'Próxima foto' },
  zoomIn: { en: 'Zoom in', pt: 'Ampliar' },
  zoomOut: { en: 'Zoom out', pt: 'Reduzir' },
  camera: { en: 'Camera', pt: 'Câmera' },
  files: { en: 'Choose files', pt: 'Galeria' },
  remove: { en: 'Remove photo {{number}}', pt: 'Remover a foto {{number}}' },
  sending: { en: 'Sending {{name}}', pt: 'Enviando {{name}}' },
  retry: { en: 'Send again', pt: 'Enviar de novo' },
  dismiss: { en: 'Dismiss', pt: 'Dispensar' },
  repeated: { en: '{{name}} was already added.', pt: '{{name}} já foi adicionada.' },
  overLimit: {
    en: '{{name}} was left out: the limit is {{max}} photos.',
    pt: '{{name}} ficou de fora: o limite é de {{max}} fotos.',
  },
  notSent: { en: '{{name}} was not sent. {{reason}}', pt: '{{name}} não foi enviada. {{reason}}' },
  shutter: { en: 'Take photo', pt: 'Tirar foto' },
  done: { en: 'Done', pt: 'Concluir' },
  taken_one: { en: '{{count}} photo taken', pt: '{{count}} foto tirada' },
  taken_other: { en: '{{count}} photos taken', pt: '{{count}} fotos tiradas' },
  noCamera: { en: 'The camera is not available', pt: 'A câmera não está disponível' },
  noCameraBody: {
    en: 'Allow it in your settings, or choose photos from your files.',
    pt: 'Libere o acesso nas configurações ou escolha fotos da galeria.',
  },
});
