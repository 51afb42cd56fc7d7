export type CardLocale = 'pt' | 'en';

export interface CardWording {
  language: string;
  title: string;
  purpose: string;
  bankCard: string;
  keepClear: string;
  columns: { heading: string; steps: { action: string; detail: string }[] }[];
  footnote: string;
}

export const CARD_WORDING: Record<CardLocale, CardWording> = {
  pt: {
    language: 'pt-BR',
    title: 'Cartão de medida',
    purpose: 'Com este cartão na foto, o laudo mede cada peça em milímetros e corrige a cor da luz.',
    bankCard: 'comprimento de um cartão de banco',
    keepClear: 'Deixe os quatro cantos à vista',
    columns: [
      {
        heading: 'Para imprimir',
        steps: [
          {
            action: 'Imprima em tamanho real',
            detail: 'Escolha 100%, sem “ajustar à página”. Use papel branco e fosco. Preto e branco serve.',
          },
          {
            action: 'Confira a régua',
            detail: 'Ela deve medir 10 cm. Sem régua? Use um cartão de banco na marca de cima.',
          },
          {
            action: 'Recorte no tracejado',
            detail: 'Cole em papelão fino para ficar plano. Não plastifique: o brilho esconde os quadrados.',
          },
        ],
      },
      {
        heading: 'Para fotografar',
        steps: [
          {
            action: 'Espalhe em uma só camada',
            detail: 'Amostra e cartão na mesma mesa, com um dedo de folga entre as peças.',
          },
          {
            action: 'Fotografe de cima',
            detail: 'A uns 50 cm, na sombra, sem flash e sem zoom. O cartão deve aparecer inteiro.',
          },
          {
            action: 'Vire as peças e repita',
            detail: 'Mostre um lado em cada foto. Envie as fotos como saíram da câmera, sem cortar.',
          },
        ],
      },
    ],
    footnote: 'Cartão dobrado, molhado ou fora do tamanho dá medida errada. Nesse caso, imprima outro.',
  },
  en: {
    language: 'en',
    title: 'Scale card',
    purpose: 'With this card in the photo, the report sizes each piece and corrects for the light.',
    bankCard: 'the length of a bank card',
    keepClear: 'Keep all four corners in view',
    columns: [
      {
        heading: 'To print',
        steps: [
          {
            action: 'Print at actual size',
            detail: 'Choose 100%, not “fit to page”. Use matt white paper. Black and white is fine.',
          },
          {
            action: 'Check the ruler',
            detail: 'It must measure 10 cm. No ruler? A bank card fits the mark above it exactly.',
          },
          {
            action: 'Cut along the dashes',
            detail: 'Glue it to thin board to keep it flat. Do not laminate it: glare hides the squares.',
          },
        ],
      },
      {
        heading: 'To photograph',
        steps: [
          {
            action: 'Spread out one layer',
            detail: 'Lay the sample and the card on one table, a finger’s width between pieces.',
          },
          {
            action: 'Shoot from above',
            detail: 'From about 50 cm, in the shade, with no flash or zoom. Keep the whole card in view.',
          },
          {
            action: 'Turn the pieces and repeat',
            detail: 'Show one side in each photo. Send the photos as taken, without cropping.',
          },
        ],
      },
    ],
    footnote: 'A card that is creased, wet or the wrong size gives wrong measurements. Print a new one.',
  },
};
