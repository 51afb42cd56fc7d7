import type { AssayOutcome, AssayRequest } from '@horti/assay';
import type { BankAccount, Card, Currency, Locale, PaymentFailure } from '@horti/core';

// The outside world, as small interfaces. None of them is called inside a transaction.

export interface Clock {
  now(): Date;
}

export interface CodeSender {
  send(contact: string, code: string, locale: Locale): Promise<void>;
}

export interface MediaStore {
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Buffer>;
}

export interface AssayEngine {
  assay(request: AssayRequest): Promise<AssayOutcome>;
  close(): Promise<void>;
}

export interface ChargeRequest {
  paymentId: string;
  amountCents: bigint;
  currency: Currency;
  /** Null asks for a Pix code. */
  card: Card | null;
}

export type Charge =
  | { status: 'pending'; pixCode: string | null }
  | { status: 'paid'; paidCents: bigint; reference: string }
  | { status: 'failed'; failure: PaymentFailure };

export interface TransferRequest {
  transferId: string;
  /** The payment that the money came from. A refund goes back the way that it came. */
  paymentId: string;
  amountCents: bigint;
  currency: Currency;
  payee: { name: string; taxId: string; bankAccount: BankAccount } | 'payer';
}

/** Every call is idempotent by our id. A call that throws has an unknown result: ask again, and do not assume. */
export interface PaymentProvider {
  charge(request: ChargeRequest): Promise<Charge>;
  /** Null when the provider has never heard of the payment. */
  findCharge(paymentId: string): Promise<Charge | null>;
  /** Stops a charge from being paid, unless it already was, and answers with how it stands. */
  cancelCharge(paymentId: string): Promise<Charge | null>;
  transfer(request: TransferRequest): Promise<'confirmed' | 'pending' | 'failed'>;
  /** News from the provider is only a hint to look the charge up, so late or repeated news is harmless. */
  onChargeChanged(listener: (paymentId: string) => Promise<void>): void;
}

export interface PushSender {
  /** The most that one `send` takes. */
  batchSize: number;
  /** One result for each push, in order. */
  send(
    pushes: { token: string; title: string; body: string; data: Record<string, unknown> }[],
  ): Promise<({ ticketId: string } | { isDeviceGone: boolean })[]>;
  /** The tickets whose receipts say that their device no longer takes pushes. */
  findGoneDevices(ticketIds: string[]): Promise<string[]>;
}
