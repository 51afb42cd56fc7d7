import { defineMessages } from '../platform/index.ts';

export const useMessages = defineMessages('payments', {
  title: { en: 'Payment', pt: 'Pagamento' },
  protection: {
    en: 'The money stays in escrow, and reaches the seller only after the handover.',
    pt: 'O valor fica em custódia e só vai para o vendedor depois da entrega.',
  },
  method: { en: 'Payment method', pt: 'Forma de pagamento' },
  pix: { en: 'Pix', pt: 'Pix' },
  card: { en: 'Card', pt: 'Cartão' },
  makePix: { en: 'Get a Pix code', pt: 'Gerar código Pix' },
  pixQr: { en: 'Pix QR code', pt: 'QR Code do Pix' },
  pixHow: {
    en: "Scan or paste the code in your bank's app. This screen updates by itself.",
    pt: 'Escaneie ou cole o código no app do seu banco. Esta tela atualiza sozinha.',
  },
  copyPix: { en: 'Copy the Pix code', pt: 'Copiar Pix Copia e Cola' },
  copied: { en: 'Code copied', pt: 'Código copiado' },
  number: { en: 'Card number', pt: 'Número do cartão' },
  holder: { en: 'Name on the card', pt: 'Nome no cartão' },
  expiry: { en: 'Expiry', pt: 'Validade' },
  expiryShape: { en: 'MM/YY', pt: 'MM/AA' },
  securityCode: { en: 'Security code', pt: 'CVV' },
  payByCard: { en: 'Pay {{total}} by card', pt: 'Pagar {{total}} no cartão' },
  confirming: { en: 'Waiting for the bank', pt: 'Aguardando o banco' },
  confirmingBody: {
    en: 'The bank has not answered yet. We keep asking, so do not pay again.',
    pt: 'O banco ainda não respondeu. Continuamos consultando, então não pague de novo.',
  },
  failed: { en: 'The payment did not go through', pt: 'O pagamento não foi concluído' },
  declined: {
    en: 'The bank declined the card. Try another, or pay by Pix.',
    pt: 'O banco recusou o cartão. Tente outro ou pague com Pix.',
  },
  insufficient_funds: {
    en: 'The card has insufficient funds. Try another, or pay by Pix.',
    pt: 'O cartão não tem limite suficiente. Tente outro ou pague com Pix.',
  },
  card_expired: { en: 'The card has expired. Try another.', pt: 'O cartão está vencido. Tente outro.' },
  not_a_test_card: { en: 'A trial takes only its test cards.', pt: 'O modo de teste só aceita os cartões de teste.' },
  not_received: {
    en: 'The bank never received it, and nothing was charged.',
    pt: 'O banco não recebeu o pedido, e nada foi cobrado.',
  },
  cancelled: { en: 'It was cancelled, and nothing was charged.', pt: 'Ele foi cancelado, e nada foi cobrado.' },
  returned: {
    en: 'A payment of {{amount}} came late, twice or with the wrong amount, and goes back to you.',
    pt: 'Um pagamento de {{amount}} chegou atrasado, em dobro ou com valor errado, e será devolvido a você.',
  },
  paid: { en: 'Paid into escrow', pt: 'Pagamento em custódia' },
  paidBody: {
    en: 'The seller has been told, and can now hand over the goods.',
    pt: 'O vendedor foi avisado e já pode entregar a mercadoria.',
  },
  tooLate: {
    en: 'This trade was cancelled, and can no longer be paid.',
    pt: 'Este negócio foi cancelado e não pode mais ser pago.',
  },
  done: { en: 'Done', pt: 'Concluir' },
});
