import { z } from 'zod';
import { amountInput, decimal, id, idParams, timestamp } from '../api/fields.ts';
import { route } from '../api/route.ts';
import { lotStateSchema } from '../lots/api.ts';
import { toCents } from '../money/decimal.ts';

/** Far more digits than a price, so that an absurd bid reaches the rule that can name the limit. */
const bidAmount = amountInput(40);

export const bidInput = z
  .object({
    amountPerUnit: bidAmount.optional(),
    maximumPerUnit: bidAmount
      .optional()
      .meta({ description: 'A secret maximum. Alone, it bids only what is needed to lead.' }),
  })
  .check((context) => {
    const { amountPerUnit: amount, maximumPerUnit: maximum } = context.value;
    if (context.issues.length > 0) return;
    if (amount === undefined && maximum === undefined) {
      context.issues.push({ code: 'custom', path: ['amountPerUnit'], message: 'required', input: amount });
    } else if (amount !== undefined && maximum !== undefined && toCents(maximum) < toCents(amount)) {
      context.issues.push({ code: 'custom', path: ['maximumPerUnit'], message: 'below_bid', input: maximum });
    }
  });
export type BidInput = z.output<typeof bidInput>;

const bidReceiptSchema = z.object({
  leads: z.boolean().meta({ description: "False when another buyer's maximum answered at once." }),
  lot: lotStateSchema,
});
export type BidReceipt = z.output<typeof bidReceiptSchema>;

const biddingSchema = z.object({
  items: z.array(
    z.object({
      id,
      bidder: z
        .number()
        .meta({ description: 'A pseudonym: bidders are numbered in order of their first bid on the lot.' }),
      isMine: z.boolean(),
      isAutomatic: z.boolean(),
      amountPerUnit: decimal,
      placedAt: timestamp,
    }),
  ),
  standing: z.enum(['none', 'leading', 'outbid']),
  myMaximum: decimal.nullable(),
  wonTradeId: id.nullable(),
});
export type Bidding = z.output<typeof biddingSchema>;

export const auctionsApi = {
  bid: route({
    method: 'POST',
    path: '/api/lots/:id/bids',
    summary: 'Bid on an auction, or leave a secret maximum',
    access: 'buyer',
    commits: true,
    params: idParams,
    body: bidInput,
    response: bidReceiptSchema,
  }),
  getBidding: route({
    method: 'GET',
    path: '/api/lots/:id/bids',
    summary: "The current round's latest bids by pseudonym, and where the caller stands",
    access: 'user',
    params: idParams,
    response: biddingSchema,
  }),
};
