import type {
  BankAccount,
  Commodity,
  Currency,
  GradeRule,
  KycStatus,
  Locale,
  Localized,
  LotMode,
  LotStatus,
  MarketFilter,
  Notice,
  OfferStatus,
  Payment,
  PaymentFailure,
  PhotoProblem,
  PhotoPurpose,
  Report,
  RequestStatus,
  Ripeness,
  Role,
  ScaleMark,
  SizeSource,
  TradeStatus,
} from '@horti/core';
import type { ColumnType, Generated, Kysely, Selectable } from 'kysely';

/** Read as a value, written as JSON text: `pg` would send a bare array as a PostgreSQL array. */
type Json<T> = ColumnType<T, string, string>;
type OptionalJson<T> = ColumnType<T, string | undefined, string>;

/** `seq` columns order rows and page through them. Timestamps cannot: a trial's clock jumps, and ties are common. */
export interface Tables {
  exchangeState: { clockOffsetMs: bigint; aliveAt: Date; hasDemoHistory: boolean };
  idempotencyKeys: { userId: string; key: string; fingerprint: string; answer: string | null; createdAt: Date };
  auditLog: { seq: Generated<bigint>; actorId: string | null; action: string; subjectId: string; at: Date };
  statusChanges: {
    seq: Generated<bigint>;
    subjectId: string;
    status: string;
    cause: string;
    actorId: string | null;
    at: Date;
  };

  users: {
    id: Generated<string>;
    authId: string;
    name: string | null;
    tradingName: string | null;
    taxId: string | null;
    roles: Generated<Role[]>;
    kycStatus: Generated<KycStatus>;
    kycNote: string | null;
    bankAccount: OptionalJson<BankAccount | null>;
    country: Generated<string>;
    suspendedUntil: Date | null;
    isSample: Generated<boolean>;
    createdAt: Date;
  };
  signInCodes: {
    seq: Generated<bigint>;
    contact: string;
    address: string;
    codeDigest: string;
    triesLeft: number;
    createdAt: Date;
  };
  sessions: { id: Generated<string>; userId: string; createdAt: Date };
  kycSubmissions: {
    id: Generated<string>;
    seq: Generated<bigint>;
    userId: string;
    idPhotoKey: string;
    status: 'pending' | 'approved' | 'rejected' | 'replaced';
    submittedAt: Date;
  };

  media: {
    key: string;
    /** Null for a sample photo, which anyone may list. */
    ownerId: string | null;
    purpose: PhotoPurpose | 'marked';
    sha256: string;
    widthPx: number;
    heightPx: number;
    focalLengthMm: number | null;
    hashBands: number[];
    miniature: Uint8Array;
    isPublished: boolean;
    firstLotId: string | null;
    firstUsedAt: Date | null;
    createdAt: Date;
  };
  sampleSets: { name: string; photoKeys: string[] };

  commodities: {
    id: string;
    name: Json<Localized>;
    units: string[];
    varieties: string[];
    sizeMeasure: Commodity['sizeMeasure'];
    sizeClassesMm: number[];
    showsRipeness: boolean;
    reportValidDays: number;
  };
  grids: { id: Generated<string>; commodityId: string; version: number; grades: Json<GradeRule[]> };
  reports: { id: string; lotId: string; content: Json<Report> };

  lots: {
    id: Generated<string>;
    seq: Generated<bigint>;
    /** Null until the lot is published. */
    marketSeq: bigint | null;
    version: Generated<number>;
    status: LotStatus;
    sellerId: string;
    commodityId: string;
    variety: string;
    ripeness: Ripeness | null;
    declaredSizeMm: number | null;
    unit: string;
    listedThousandths: bigint;
    remainingThousandths: bigint;
    lat: number;
    lng: number;
    placeLabel: string;
    region: string | null;
    pickupAddress: string;
    pickupFrom: Date;
    pickupTo: Date;
    photoKeys: string[];
    scaleMarks: Json<ScaleMark[]>;
    assayRound: Generated<number>;
    assayStartedAt: Date | null;
    photoProblems: OptionalJson<PhotoProblem[]>;
    reportId: string | null;
    grade: string | null;
    sizeSource: SizeSource | null;
    reportExpiresAt: Date | null;
    mode: LotMode;
    currency: Currency;
    /** A spot lot's price, or an auction's reserve. */
    priceCents: bigint;
    minPurchaseThousandths: bigint | null;
    incrementCents: bigint | null;
    endsAt: Date;
    /** The fee that the seller was shown on publishing. */
    feeBasisPoints: Generated<number>;
    round: Generated<number>;
    bidCount: Generated<number>;
    leaderId: string | null;
    topBidCents: bigint | null;
    leaderMaximumCents: bigint | null;
    searchText: Generated<string>;
    createdAt: Date;
  };
  bidders: { seq: Generated<bigint>; lotId: string; round: number; buyerId: string };
  bids: {
    id: Generated<string>;
    lotId: string;
    round: number;
    number: number;
    buyerId: string;
    cents: bigint;
    isAutomatic: boolean;
    placedAt: Date;
  };

  requests: {
    id: Generated<string>;
    seq: Generated<bigint>;
    version: Generated<number>;
    status: RequestStatus;
    buyerId: string;
    commodityId: string;
    minGrade: string;
    unit: string;
    askedThousandths: bigint;
    remainingThousandths: bigint;
    ceilingCents: bigint;
    currency: Currency;
    lat: number;
    lng: number;
    placeLabel: string;
    deliveryAddress: string;
    allowsSeveralAwards: boolean;
    endsAt: Date;
    hasEnded: Generated<boolean>;
    lowestCents: bigint | null;
    offerCount: Generated<number>;
    awardedOfferId: string | null;
    createdAt: Date;
  };
  offers: {
    id: Generated<string>;
    seq: Generated<bigint>;
    requestId: string;
    sellerId: string;
    lotId: string;
    status: OfferStatus;
    /** In the request's unit, as is the price. */
    quantityThousandths: bigint;
    /** The same weight in the lot's unit. */
    stockThousandths: bigint;
    priceCents: bigint;
    transitHours: number;
    feeBasisPoints: number;
    tradeId: string | null;
    placedAt: Date;
  };

  trades: {
    id: string;
    seq: Generated<bigint>;
    lotId: string;
    /** The auction round that this trade closed. */
    lotRound: number | null;
    requestId: string | null;
    buyerId: string;
    sellerId: string;
    status: TradeStatus;
    /** What it took from the lot, in the lot's unit. An award's contract is in the request's. */
    stockThousandths: bigint;
    totalCents: bigint;
    currency: Currency;
    contract: string;
    contractHash: string;
    photoKey: string;
    paymentRef: string | null;
    payBy: Date;
    releaseAt: Date | null;
    /** When the buyer is next reminded, of the payment or of the release. */
    remindAt: Date | null;
    defaultedAt: Date | null;
    createdAt: Date;
  };
  payments: {
    id: Generated<string>;
    seq: Generated<bigint>;
    tradeId: string;
    method: Payment['method'];
    status: Payment['status'];
    amountCents: bigint;
    currency: Currency;
    pixCode: string | null;
    failure: PaymentFailure | null;
    pollAt: Date | null;
    createdAt: Date;
  };
  transfers: {
    id: Generated<string>;
    tradeId: string;
    kind: 'payout' | 'refund';
    paymentId: string;
    amountCents: bigint;
    currency: Currency;
    attempts: Generated<number>;
    retryAt: Date | null;
    confirmedAt: Date | null;
    createdAt: Date;
  };
  ledgerEntries: {
    seq: Generated<bigint>;
    tradeId: string;
    causeId: string;
    fromAccount: LedgerAccount;
    toAccount: LedgerAccount;
    amountCents: bigint;
    currency: Currency;
    at: Date;
  };
  notifications: {
    id: string;
    seq: Generated<bigint>;
    userId: string;
    notice: Json<Notice>;
    onceKey: string | null;
    isRead: Generated<boolean>;
    isPushed: Generated<boolean>;
    createdAt: Date;
  };

  watches: { seq: Generated<bigint>; lotId: string; userId: string; remindedRound: Generated<number> };
  savedSearches: { id: Generated<string>; seq: Generated<bigint>; userId: string; filter: Json<MarketFilter> };
  pushDevices: { token: string; sessionId: string; locale: Locale };
  /** One batch of pushes whose receipts are not yet read, as device tokens by ticket id. */
  pushTickets: { id: Generated<string>; tokens: Json<Record<string, string>>; checkAt: Date };

  /** The simulated provider's own books. The exchange reads them only through `PaymentProvider`. */
  localCharges: {
    id: string;
    amountCents: bigint;
    pixCode: string | null;
    paidCents: bigint | null;
    paidAt: Date | null;
    failure: PaymentFailure | null;
  };
  localTransfers: { id: string; kind: 'payout' | 'refund'; amountCents: bigint };
}

export type LedgerAccount = 'paidIn' | 'held' | 'payoutPending' | 'paidOut' | 'refundPending' | 'refunded' | 'fees';

export type Db = Kysely<Tables>;
export type Row<T extends keyof Tables> = Selectable<Tables[T]>;
