import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('auctions', {
  title: { en: 'Place a bid', pt: 'Dar um lance' },
  amount: { en: 'Your bid per {{unit}}', pt: 'Seu lance por {{unit}}' },
  amountHint: { en: 'At least {{minimum}}.', pt: 'A partir de {{minimum}}.' },
  useMaximum: { en: 'Bid for me automatically', pt: 'Dar lances por mim' },
  useMaximumHint: {
    en: 'We bid only what is needed to keep you ahead, up to a maximum that nobody sees.',
    pt: 'Cobrimos só o necessário para você seguir na frente, até um máximo que ninguém vê.',
  },
  maximum: { en: 'Secret maximum', pt: 'Máximo secreto' },
  review: { en: 'Review bid', pt: 'Revisar lance' },
  confirmTitle: { en: 'Confirm your bid', pt: 'Confirme seu lance' },
  confirmBody: {
    en: 'A bid cannot be withdrawn. If you win, you have {{hours}} hours to pay.',
    pt: 'Um lance não pode ser retirado. Se você vencer, terá {{hours}} horas para pagar.',
  },
  noFee: { en: 'The buyer pays no fee.', pt: 'O comprador não paga taxa.' },
  upTo: {
    en: 'The most you would pay, at your secret maximum.',
    pt: 'O máximo que você pagaria, no seu limite secreto.',
  },
  confirm: { en: 'Confirm bid', pt: 'Confirmar lance' },
  change: { en: 'Change it', pt: 'Alterar' },
  leading: { en: 'You lead', pt: 'Você está na frente' },
  myMaximum: { en: 'We bid for you up to {{maximum}}.', pt: 'Damos lances por você até {{maximum}}.' },
  outbid: { en: 'You were outbid', pt: 'Seu lance foi superado' },
  outbidBody: { en: 'Bid {{minimum}} or more to try again.', pt: 'Ofereça {{minimum}} ou mais para voltar à disputa.' },
  won: { en: 'You won this lot', pt: 'Você arrematou este lote' },
  openTrade: { en: 'Go to the trade', pt: 'Ir para o negócio' },
  lost: { en: 'Another bid won', pt: 'Outro lance venceu' },
  extended: {
    en: 'Extended: the auction now ends at {{when}}.',
    pt: 'Prorrogado: o leilão agora termina em {{when}}.',
  },
  history: { en: 'Bids', pt: 'Lances' },
  softClose: {
    en: 'A bid in the last {{window}} minutes adds {{extension}} minutes.',
    pt: 'Um lance nos últimos {{window}} minutos acrescenta {{extension}} minutos.',
  },
  noBids: { en: 'Nobody has bid yet.', pt: 'Ninguém deu lance ainda.' },
  you: { en: 'You', pt: 'Você' },
  bidder: { en: 'Bidder {{number}}', pt: 'Participante {{number}}' },
  automatic: { en: 'automatic', pt: 'automático' },
});
