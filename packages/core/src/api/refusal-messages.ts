import type { Locale, Localized } from '../locale.ts';
import { formatDecimal, formatMoney, formatQuantity, formatUnit } from '../money/format.ts';
import type { Currency } from '../money/money.ts';
import { describeFieldError, type FieldErrors } from './field-errors.ts';

export interface RefusalText<Figures> {
  status: number;
  text: Localized<(figures: Figures) => string>;
}

type NoFigures = Record<never, never>;

/** Every way in which the exchange says no: its HTTP status, and its message in each language. */
export const REFUSALS = {
  invalid_input: withFigures<{ fields: FieldErrors }>(422, {
    en: ({ fields }) => listFields(fields, 'en'),
    pt: ({ fields }) => listFields(fields, 'pt'),
  }),
  malformed_request: plain(400, { en: 'The request could not be read.', pt: 'Não foi possível ler a requisição.' }),
  request_too_large: plain(413, { en: 'The request is too large.', pt: 'A requisição é grande demais.' }),
  not_found: plain(404, { en: 'We could not find that.', pt: 'Não encontramos o que você procura.' }),
  starting: plain(503, {
    en: 'The exchange is starting. Try again shortly.',
    pt: 'A bolsa está iniciando. Tente de novo em instantes.',
  }),
  busy: plain(503, { en: 'The exchange is busy. Try again.', pt: 'A bolsa está ocupada. Tente de novo.' }),
  server_fault: plain(500, {
    en: 'Something went wrong on our side. Try again.',
    pt: 'Algo deu errado do nosso lado. Tente de novo.',
  }),
  idempotency_key_required: plain(400, {
    en: 'This write needs an Idempotency-Key header of up to 200 characters.',
    pt: 'Esta operação exige um cabeçalho Idempotency-Key de até 200 caracteres.',
  }),
  idempotency_key_reused: plain(422, {
    en: 'This Idempotency-Key was already used for a different request.',
    pt: 'Esta Idempotency-Key já foi usada em outra requisição.',
  }),

  sign_in_required: plain(401, { en: 'Sign in to continue.', pt: 'Entre para continuar.' }),
  wrong_code: plain(401, {
    en: 'That code is not right. Check it and try again.',
    pt: 'Código incorreto. Confira e tente de novo.',
  }),
  code_expired: plain(401, {
    en: 'That code no longer works. Ask for a new one.',
    pt: 'Este código não vale mais. Peça um novo.',
  }),
  too_many_codes: withFigures<{ retryAfterSeconds: number }>(429, {
    en: ({ retryAfterSeconds }) =>
      `Too many codes were requested. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
    pt: ({ retryAfterSeconds }) =>
      `Muitos códigos foram pedidos. Tente de novo em ${Math.ceil(retryAfterSeconds / 60)} min.`,
  }),

  kyc_required: plain(403, {
    en: 'Trading opens once your identity is approved.',
    pt: 'Você poderá negociar quando seu cadastro for aprovado.',
  }),
  buyer_role_required: plain(403, {
    en: 'Your account is not registered as a buyer.',
    pt: 'Sua conta não está cadastrada como compradora.',
  }),
  seller_role_required: plain(403, {
    en: 'Your account is not registered as a seller.',
    pt: 'Sua conta não está cadastrada como vendedora.',
  }),
  operator_required: plain(403, { en: 'Only operators can do this.', pt: 'Só operadores podem fazer isso.' }),
  operators_do_not_trade: plain(403, { en: 'Operators do not trade.', pt: 'Operadores não negociam.' }),
  trading_suspended: plain(403, {
    en: 'New trades are suspended for this account. Existing ones can still be finished.',
    pt: 'Novos negócios estão suspensos nesta conta. Os que já existem podem ser concluídos.',
  }),
  kyc_already_approved: plain(409, { en: 'Your identity is already approved.', pt: 'Seu cadastro já está aprovado.' }),
  submission_not_pending: plain(409, {
    en: 'This submission was already decided, or replaced by a newer one.',
    pt: 'Este cadastro já foi decidido ou substituído por um mais novo.',
  }),
  tax_id_in_use: plain(409, {
    en: 'Another approved account has this CPF or CNPJ.',
    pt: 'Outra conta aprovada já usa este CPF ou CNPJ.',
  }),
  trader_cannot_operate: plain(409, {
    en: 'That account is registered to trade, and operators do not trade. Use another contact.',
    pt: 'Essa conta está cadastrada para negociar, e operadores não negociam. Use outro contato.',
  }),

  photo_missing: plain(422, {
    en: 'Send one photo as a multipart file.',
    pt: 'Envie uma foto como arquivo multipart.',
  }),
  photo_not_an_image: withFigures<{ fileName: string }>(422, {
    en: ({ fileName }) => `${fileName} is not a JPEG, PNG, WebP or HEIC photo.`,
    pt: ({ fileName }) => `${fileName} não é uma foto JPEG, PNG, WebP ou HEIC.`,
  }),
  photo_corrupt: withFigures<{ fileName: string }>(422, {
    en: ({ fileName }) => `${fileName} is damaged or incomplete. Take it again.`,
    pt: ({ fileName }) => `${fileName} está danificada ou incompleta. Tire a foto de novo.`,
  }),
  photo_too_large: withFigures<{ fileName: string; maxMegabytes: number; maxMegapixels: number }>(413, {
    en: (f) => `${f.fileName} is too large. The limits are ${f.maxMegabytes} MB and ${f.maxMegapixels} megapixels.`,
    pt: (f) => `${f.fileName} é grande demais. Os limites são ${f.maxMegabytes} MB e ${f.maxMegapixels} megapixels.`,
  }),
  too_many_uploads: plain(429, {
    en: 'Too many photos were sent today. Try again tomorrow.',
    pt: 'Fotos demais foram enviadas hoje. Tente de novo amanhã.',
  }),
  photo_of_another_seller: withFigures<{ photoNumber: number }>(422, {
    en: ({ photoNumber }) => `Photo ${photoNumber} is from another seller's lot. Use your own photos.`,
    pt: ({ photoNumber }) => `A foto ${photoNumber} é do lote de outro vendedor. Use suas próprias fotos.`,
  }),

  lot_not_editable: plain(409, {
    en: 'This lot can no longer be changed.',
    pt: 'Este lote não pode mais ser alterado.',
  }),
  lot_not_ready: plain(409, {
    en: 'A lot can be published once, after its report arrives.',
    pt: 'Um lote só pode ser publicado uma vez, depois que o laudo chega.',
  }),
  assay_in_progress: plain(409, { en: 'The photos are still being analysed.', pt: 'As fotos ainda estão em análise.' }),
  too_many_assays: withFigures<{ limit: number }>(429, {
    en: ({ limit }) => `${limit} of your lots are still being graded. Wait for their reports.`,
    pt: ({ limit }) => `${limit} lotes seus ainda estão em análise. Aguarde os laudos.`,
  }),
  report_expired: plain(409, {
    en: 'The quality report has expired. Take new photos.',
    pt: 'O laudo venceu. Tire novas fotos.',
  }),
  pickup_window_passed: plain(409, {
    en: 'The pickup window has passed. Edit the dates first.',
    pt: 'O período de retirada já passou. Altere as datas primeiro.',
  }),
  auction_end_passed: plain(409, {
    en: "The auction's end time has passed. Edit it first.",
    pt: 'O horário de término do leilão já passou. Altere-o primeiro.',
  }),
  auction_outlasts_report: plain(409, {
    en: 'The auction would end after its quality report expires. Choose an earlier end.',
    pt: 'O leilão terminaria depois do vencimento do laudo. Escolha um término mais cedo.',
  }),
  auction_has_bids: plain(409, {
    en: 'An auction cannot be changed after its first bid.',
    pt: 'Um leilão não pode ser alterado depois do primeiro lance.',
  }),

  lot_not_open: plain(409, { en: 'This lot is no longer on sale.', pt: 'Este lote não está mais à venda.' }),
  lot_sold: plain(409, { en: 'This lot has been sold.', pt: 'Este lote já foi vendido.' }),
  not_a_spot_lot: plain(409, { en: 'This lot is sold by auction.', pt: 'Este lote é vendido em leilão.' }),
  own_lot: plain(403, {
    en: 'You cannot trade with yourself or your own company.',
    pt: 'Você não pode negociar consigo nem com a sua própria empresa.',
  }),
  price_changed: withFigures<{ pricePerUnit: string; currency: Currency }>(409, {
    en: (f) => `The price is now ${formatMoney(f.pricePerUnit, f.currency, 'en')}. Check it and confirm again.`,
    pt: (f) => `O preço agora é ${formatMoney(f.pricePerUnit, f.currency, 'pt')}. Confira e confirme de novo.`,
  }),
  not_enough_left: withFigures<{ remaining: string; unit: string }>(409, {
    en: (f) => `Only ${formatQuantity(f.remaining, f.unit, 'en')} left.`,
    pt: (f) => `Quantidade disponível: ${formatQuantity(f.remaining, f.unit, 'pt')}.`,
  }),
  below_minimum_purchase: withFigures<{ minimum: string; unit: string }>(422, {
    en: (f) => `The minimum purchase is ${formatQuantity(f.minimum, f.unit, 'en')}.`,
    pt: (f) => `A compra mínima é de ${formatQuantity(f.minimum, f.unit, 'pt')}.`,
  }),
  too_many_unpaid: withFigures<{ limit: number }>(409, {
    en: ({ limit }) => `You have ${limit} unpaid trades. Pay one before starting another.`,
    pt: ({ limit }) => `Você tem ${limit} negócios sem pagamento. Pague um antes de começar outro.`,
  }),

  not_an_auction: plain(409, { en: 'This lot has a fixed price.', pt: 'Este lote tem preço fixo.' }),
  auction_closed: plain(409, { en: 'This auction has closed.', pt: 'Este leilão já terminou.' }),
  bid_too_low: withFigures<{ minimumBid: string }>(409, {
    en: ({ minimumBid }) => `Minimum bid ${formatDecimal(minimumBid, 'en')}.`,
    pt: ({ minimumBid }) => `Lance mínimo ${formatDecimal(minimumBid, 'pt')}.`,
  }),
  bid_too_large: withFigures<{ maximumBid: string }>(422, {
    en: ({ maximumBid }) =>
      `That bid looks like a mistake. The most you can bid now is ${formatDecimal(maximumBid, 'en')}.`,
    pt: ({ maximumBid }) => `Esse lance parece um engano. O máximo aceito agora é ${formatDecimal(maximumBid, 'pt')}.`,
  }),
  bidder_barred: plain(403, {
    en: 'You won this lot before and did not pay, so you cannot bid on it again.',
    pt: 'Você já arrematou este lote e não pagou, por isso não pode dar novos lances nele.',
  }),

  request_closed: plain(409, { en: 'This request has closed.', pt: 'Este pedido já foi encerrado.' }),
  too_many_requests: withFigures<{ limit: number }>(429, {
    en: ({ limit }) => `You have ${limit} open requests. Cancel one before posting another.`,
    pt: ({ limit }) => `Você tem ${limit} pedidos abertos. Cancele um antes de publicar outro.`,
  }),
  above_ceiling: withFigures<{ ceilingPrice: string; currency: Currency }>(422, {
    en: (f) => `The buyer pays at most ${formatMoney(f.ceilingPrice, f.currency, 'en')}.`,
    pt: (f) => `O comprador paga no máximo ${formatMoney(f.ceilingPrice, f.currency, 'pt')}.`,
  }),
  offer_not_better: withFigures<{ pricePerUnit: string; currency: Currency }>(409, {
    en: (f) =>
      `You already offer this lot at ${formatMoney(f.pricePerUnit, f.currency, 'en')}. To ask for more, withdraw that offer.`,
    pt: (f) =>
      `Você já oferece este lote por ${formatMoney(f.pricePerUnit, f.currency, 'pt')}. Para pedir mais, retire essa oferta.`,
  }),
  more_than_requested: withFigures<{ wanted: string; unit: string }>(409, {
    en: (f) => `The buyer still wants only ${formatQuantity(f.wanted, f.unit, 'en')}.`,
    pt: (f) => `O comprador só precisa de ${formatQuantity(f.wanted, f.unit, 'pt')}.`,
  }),
  whole_request_only: withFigures<{ wanted: string; unit: string }>(422, {
    en: (f) => `The buyer wants all ${formatQuantity(f.wanted, f.unit, 'en')} from one seller.`,
    pt: (f) => `O comprador quer tudo de um só vendedor: ${formatQuantity(f.wanted, f.unit, 'pt')}.`,
  }),
  splits_lot_unit: withFigures<{ unit: string }>(422, {
    en: ({ unit }) => `This weight does not divide evenly into your lot's unit, the ${formatUnit(unit, 'en')}.`,
    pt: ({ unit }) => `Este peso não dá uma conta exata na unidade do seu lote: ${formatUnit(unit, 'pt')}.`,
  }),
  lot_not_published: plain(409, {
    en: 'Publish this lot to offer it.',
    pt: 'Publique este lote para poder oferecê-lo.',
  }),
  lot_at_auction: plain(409, {
    en: 'A lot at auction cannot back an offer.',
    pt: 'Um lote em leilão não pode ser oferecido.',
  }),
  lot_grade_too_low: plain(409, {
    en: 'This lot is below the grade asked for.',
    pt: 'Este lote está abaixo da classe pedida.',
  }),
  lot_too_small: plain(409, {
    en: 'This lot is too small to fill the request alone.',
    pt: 'Este lote não basta para atender o pedido sozinho.',
  }),
  lot_uneven_packs: plain(409, {
    en: "This lot's packs do not add up to the quantity asked for.",
    pt: 'As embalagens deste lote não fecham a quantidade pedida.',
  }),
  offer_not_active: plain(409, {
    en: 'This offer was changed or withdrawn, or has lapsed.',
    pt: 'Esta oferta foi alterada, retirada ou caducou.',
  }),
  too_many_searches: withFigures<{ limit: number }>(429, {
    en: ({ limit }) => `You have ${limit} saved searches. Delete one first.`,
    pt: ({ limit }) => `Você tem ${limit} buscas salvas. Apague uma primeiro.`,
  }),

  buyer_only: plain(403, { en: 'Only the buyer can do this.', pt: 'Só o comprador pode fazer isso.' }),
  seller_only: plain(403, { en: 'Only the seller can do this.', pt: 'Só o vendedor pode fazer isso.' }),
  trade_moved_on: plain(409, {
    en: 'This step is not possible at the current stage of the trade.',
    pt: 'Esta ação não é possível na etapa atual do negócio.',
  }),
  already_paid: plain(409, { en: 'This trade is already paid.', pt: 'Este negócio já está pago.' }),
  payment_in_progress: plain(409, {
    en: 'A card payment is still being confirmed. Wait for its result, so that you do not pay twice.',
    pt: 'Um pagamento com cartão ainda está sendo confirmado. Aguarde o resultado para não pagar duas vezes.',
  }),
  too_many_payment_attempts: plain(429, {
    en: 'Too many card attempts on this trade. Pay by Pix.',
    pt: 'Tentativas demais com cartão neste negócio. Pague com Pix.',
  }),
};

function plain(status: number, { en, pt }: Localized): RefusalText<NoFigures> {
  return { status, text: { en: () => en, pt: () => pt } };
}

function withFigures<Figures>(status: number, text: RefusalText<Figures>['text']): RefusalText<Figures> {
  return { status, text };
}

function listFields(fields: FieldErrors, locale: Locale): string {
  return Object.entries(fields)
    .map(([field, error]) => `${field === '' ? '' : `${field}: `}${describeFieldError(error, locale)}`)
    .join(' ');
}
