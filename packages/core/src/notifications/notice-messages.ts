import type { Localized } from '../locale.ts';

/** What a notice is about, already in the reader's language. A figure that the notice lacks is empty. */
export interface NoticeWords {
  goods: string;
  amount: string;
}

export type NoticeText = [title: string, body: string];

export const NOTICES = {
  kyc_approved: {
    en: () => ['Identity approved', 'You can now trade on the exchange.'],
    pt: () => ['Cadastro aprovado', 'Você já pode negociar na bolsa.'],
  },
  kyc_rejected: {
    en: () => ['Identity not approved', 'See the reason and submit again.'],
    pt: () => ['Cadastro não aprovado', 'Veja o motivo e envie de novo.'],
  },
  report_ready: {
    en: ({ goods }) => ['Quality report ready', `${goods} is graded. Check the report and publish.`],
    pt: ({ goods }) => ['Laudo pronto', `${goods}: confira a classificação e publique.`],
  },
  photos_unusable: {
    en: ({ goods }) => ['Photos need retaking', `${goods} could not be graded. See which photo and why.`],
    pt: ({ goods }) => ['Refaça as fotos', `${goods}: não deu para classificar. Veja qual foto e por quê.`],
  },
  lot_expired: {
    en: ({ goods }) => ['Listing ended', `${goods} has left the market with stock unsold.`],
    pt: ({ goods }) => ['Anúncio encerrado', `${goods} saiu do mercado com estoque não vendido.`],
  },
  sold: {
    en: ({ goods, amount }) => ['You made a sale', `${goods} for ${amount}. Wait for the payment before handing over.`],
    pt: ({ goods, amount }) => ['Você fez uma venda', `${goods} por ${amount}. Aguarde o pagamento antes de entregar.`],
  },
  outbid: {
    en: ({ goods, amount }) => ['You were outbid', `${goods} is now at ${amount}.`],
    pt: ({ goods, amount }) => ['Seu lance foi superado', `${goods} agora está em ${amount}.`],
  },
  auction_won: {
    en: ({ goods, amount }) => ['You won the auction', `${goods}: pay ${amount} within 24 hours.`],
    pt: ({ goods, amount }) => ['Você arrematou o lote', `${goods}: pague ${amount} em até 24 horas.`],
  },
  auction_lost: {
    en: ({ goods }) => ['Auction ended', `${goods} closed, and your bid did not win.`],
    pt: ({ goods }) => ['Leilão encerrado', `${goods}: seu lance não venceu.`],
  },
  auction_reopened: {
    en: ({ goods }) => ['Auction reopened', `${goods} was not paid for and is open to new bids.`],
    pt: ({ goods }) => ['Leilão reaberto', `${goods}: o vencedor não pagou, e o lote aceita novos lances.`],
  },
  auction_ending: {
    en: ({ goods }) => ['Auction ends soon', `${goods}, which you are watching, closes within 15 minutes.`],
    pt: ({ goods }) => ['Leilão terminando', `${goods}, que você acompanha, fecha em até 15 minutos.`],
  },
  price_dropped: {
    en: ({ goods, amount }) => ['Price dropped', `${goods}, which you are watching, is now ${amount}.`],
    pt: ({ goods, amount }) => ['O preço baixou', `${goods}, que você acompanha, agora custa ${amount}.`],
  },
  search_matched: {
    en: ({ goods }) => ['New lot for your search', `${goods} is now on the market.`],
    pt: ({ goods }) => ['Novo lote para a sua busca', `${goods} acabou de entrar no mercado.`],
  },
  request_posted: {
    en: ({ goods }) => ['A buyer wants what you have', `${goods}: one of your lots qualifies. Make an offer.`],
    pt: ({ goods }) => ['Há comprador para o seu produto', `${goods}: um lote seu atende ao pedido. Faça uma oferta.`],
  },
  offer_received: {
    en: ({ goods, amount }) => ['New lowest offer', `${goods} is offered to you at ${amount}.`],
    pt: ({ goods, amount }) => ['Nova menor oferta', `${goods}: você recebeu uma oferta de ${amount}.`],
  },
  undercut: {
    en: ({ goods, amount }) => ['Your offer no longer leads', `${goods}: the lowest offer is now ${amount}.`],
    pt: ({ goods, amount }) => ['Sua oferta foi superada', `${goods}: a menor oferta agora é ${amount}.`],
  },
  offer_awarded: {
    en: ({ goods, amount }) => [
      'Your offer was accepted',
      `${goods} for ${amount}. Wait for the payment before shipping.`,
    ],
    pt: ({ goods, amount }) => [
      'Sua oferta foi aceita',
      `${goods} por ${amount}. Aguarde o pagamento antes de enviar.`,
    ],
  },
  offer_lapsed: {
    en: ({ goods }) => ['Your offer lapsed', `${goods}: it no longer fits your lot, or what the buyer still wants.`],
    pt: ({ goods }) => ['Sua oferta caducou', `${goods}: ela não cabe mais no seu lote ou no que falta do pedido.`],
  },
  offer_lost: {
    en: ({ goods }) => ['Request ended', `${goods}: your offer was not accepted.`],
    pt: ({ goods }) => ['Pedido encerrado', `${goods}: sua oferta não foi aceita.`],
  },
  award_due: {
    en: ({ goods }) => ['Choose an offer', `${goods}: offers have stopped. You have 24 hours to accept one.`],
    pt: ({ goods }) => ['Escolha uma oferta', `${goods}: as ofertas terminaram. Você tem 24 horas para aceitar uma.`],
  },
  request_closed: {
    en: ({ goods }) => ['Request closed', `${goods}: your request closed with no offer accepted.`],
    pt: ({ goods }) => ['Pedido encerrado', `${goods}: seu pedido terminou sem oferta aceita.`],
  },
  payment_due: {
    en: ({ goods, amount }) => ['Payment due soon', `${goods}: pay ${amount}, or the trade will be cancelled.`],
    pt: ({ goods, amount }) => ['Pagamento vence em breve', `${goods}: pague ${amount} ou o negócio será cancelado.`],
  },
  payment_received: {
    en: ({ goods, amount }) => ['Payment received', `${amount} for ${goods} is in escrow. It is safe to hand over.`],
    pt: ({ goods, amount }) => [
      'Pagamento recebido',
      `${amount} de ${goods} em custódia. Pode entregar com segurança.`,
    ],
  },
  payment_confirmed: {
    en: ({ goods, amount }) => ['Payment confirmed', `${amount} for ${goods} is held in escrow until delivery.`],
    pt: ({ goods, amount }) => ['Pagamento confirmado', `${amount} de ${goods} em custódia até a entrega.`],
  },
  payment_returned: {
    en: ({ goods, amount }) => [
      'Payment returned',
      `${amount} for ${goods} came late, twice or in the wrong amount, and was sent back.`,
    ],
    pt: ({ goods, amount }) => [
      'Pagamento devolvido',
      `${amount} de ${goods} chegou atrasado, em dobro ou com valor errado, e foi devolvido.`,
    ],
  },
  trade_cancelled: {
    en: ({ goods }) => ['Trade cancelled', `${goods} was not paid for within 24 hours.`],
    pt: ({ goods }) => ['Negócio cancelado', `${goods}: o pagamento não foi feito em 24 horas.`],
  },
  dispatched: {
    en: ({ goods }) => ['Goods handed over', `${goods} has left the seller. Confirm once you have checked it.`],
    pt: ({ goods }) => ['Mercadoria despachada', `${goods} saiu do vendedor. Confirme depois de conferir.`],
  },
  release_due: {
    en: ({ goods, amount }) => ['Money is released soon', `${amount} for ${goods} goes to the seller within 24 hours.`],
    pt: ({ goods, amount }) => ['Liberação em breve', `${amount} de ${goods} vai para o vendedor em até 24 horas.`],
  },
  paid_out: {
    en: ({ goods, amount }) => ['You have been paid', `${amount} for ${goods} was sent to your bank account.`],
    pt: ({ goods, amount }) => ['Você recebeu', `${amount} de ${goods} foi enviado para a sua conta bancária.`],
  },
} satisfies Record<string, Localized<(words: NoticeWords) => NoticeText>>;
