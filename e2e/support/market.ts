import { randomUUID } from 'node:crypto';
import {
  authApi,
  DAY_MS,
  exchangeApi,
  HOUR_MS,
  kycApi,
  type Lot,
  lotsApi,
  mediaApi,
  type PhotoPurpose,
  type RequestOf,
  type ResponseOf,
  type Route,
  SECOND_MS,
  type Session,
  type Trade,
  tradesApi,
  trialApi,
} from '@horti/core';
import { expect } from '@playwright/test';
import { lemonPhotos, type PhotoFile, sampleCpf, sampleIdPhoto } from './samples.ts';
import { OPERATOR, Server } from './server.ts';

export const ASSAY_TIMEOUT_MS = 90_000;

type Terms = Partial<RequestOf<typeof lotsApi.create>['body']> & { mode: Lot['mode'] };

/** Sets the scene for a test through the public API, as other users would. */
export class Market {
  readonly server: Server;
  private serial = 0;
  private operatorSession?: Promise<Session>;
  private sellerSession?: Promise<Session>;
  private photoKeys?: Promise<string[]>;
  private stock?: Promise<Lot>;

  static async open(): Promise<Market> {
    return new Market(await Server.start());
  }

  private constructor(server: Server) {
    this.server = server;
  }

  async call<R extends Route>(as: Session | null, route: R, request: RequestOf<R>): Promise<ResponseOf<R>> {
    const { params = {}, query, body } = request as Record<string, Record<string, string> | undefined>;
    const path = route.path.replace(/:(\w+)/g, (_, name: string) => params[name] ?? '');
    const response = await fetch(`${this.server.url}${path}?${new URLSearchParams(query)}`, {
      method: route.method,
      headers: {
        'Idempotency-Key': randomUUID(),
        ...(as && { Authorization: `Bearer ${as.token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    return answerOf(route, response);
  }

  async nowMs(): Promise<number> {
    return Date.parse((await this.call(null, exchangeApi.describe, {})).now);
  }

  async moveClock(byMs: number): Promise<void> {
    await this.call(await this.operator(), trialApi.advanceClock, { body: { seconds: Math.ceil(byMs / SECOND_MS) } });
  }

  operator(): Promise<Session> {
    this.operatorSession ??= this.signIn(OPERATOR);
    return this.operatorSession;
  }

  /** The one seller behind every prepared lot. */
  seller(): Promise<Session> {
    this.sellerSession ??= this.trader('seller');
    return this.sellerSession;
  }

  /** A contact, names and a CPF that nobody on this exchange has used. */
  newIdentity(): { contact: string; name: string; tradingName: string; taxId: string } {
    const serial = ++this.serial;
    return {
      contact: `sample${serial}@example.com`,
      name: `Sample Person ${serial}`,
      tradingName: `Sample Farm ${serial}`,
      taxId: sampleCpf(serial),
    };
  }

  newcomer(): Promise<Session> {
    return this.signIn(this.newIdentity().contact);
  }

  async trader(role: 'buyer' | 'seller'): Promise<Session> {
    const { contact, ...identity } = this.newIdentity();
    const session = await this.signIn(contact);
    const [idPhotoKey = ''] = await this.upload(session, await sampleIdPhoto(), 'kyc');
    const bankAccount = { bank: '001', branch: '1234', account: '12345-6' };
    await this.call(session, kycApi.submit, { body: { ...identity, roles: [role], bankAccount, idPhotoKey } });

    const operator = await this.operator();
    const { items } = await this.call(operator, kycApi.queue, { query: {} });
    const id = items.find((submission) => submission.contact === contact)?.id ?? '';
    await this.call(operator, kycApi.approve, { params: { id } });
    return { ...session, user: await this.call(session, authApi.me, {}) };
  }

  /** 80 boxes of lemons, sent for assay. */
  async draftLot(terms: Terms): Promise<Lot> {
    const seller = await this.seller();
    this.photoKeys ??= lemonPhotos(4).then((photos) => this.upload(seller, photos, 'lot'));
    const nowMs = await this.nowMs();
    const body = {
      commodityId: 'lemon',
      variety: 'Eureka',
      quantity: '80',
      unit: 'box_20kg',
      location: { lat: -21.6, lng: -48.8, label: 'Itápolis, SP' },
      pickupFrom: new Date(nowMs).toISOString(),
      pickupTo: new Date(nowMs + 10 * DAY_MS).toISOString(),
      photoKeys: await this.photoKeys,
      pricePerUnit: '45.50',
      reservePrice: '10.00',
      minIncrement: '0.50',
      endsAt: new Date(nowMs + 2 * HOUR_MS).toISOString(),
      ...terms,
    };
    return this.call(seller, lotsApi.create, { body });
  }

  async openLot(terms: Terms): Promise<Lot> {
    const { id } = await this.draftLot(terms);
    await expect
      .poll(async () => (await this.lot(id)).status, { timeout: ASSAY_TIMEOUT_MS, intervals: [250] })
      .toBe('ready');
    return this.call(await this.seller(), lotsApi.publish, { params: { id } });
  }

  /** A large spot lot for every test that needs no lot of its own, since each new one costs an assay. */
  stockLot(): Promise<Lot> {
    this.stock ??= this.openLot({ mode: 'spot', variety: 'In stock', quantity: '8000', minPurchase: '10' });
    return this.stock;
  }

  /** A lot as its seller sees it. */
  async lot(id: string): Promise<Lot> {
    return this.call(await this.seller(), lotsApi.get, { params: { id } });
  }

  async unpaidTrade(buyer: Session): Promise<Trade> {
    const { id } = await this.stockLot();
    return this.call(buyer, tradesApi.buy, { params: { id }, body: { quantity: '80', pricePerUnit: '45.50' } });
  }

  async upload(as: Session, photos: PhotoFile[], purpose: PhotoPurpose): Promise<string[]> {
    const keys: string[] = [];
    for (const { buffer, name } of photos) {
      const body = new FormData();
      body.append('purpose', purpose);
      body.append('file', new Blob([new Uint8Array(buffer)]), name);
      const headers = { Authorization: `Bearer ${as.token}` };
      const response = await fetch(`${this.server.url}${mediaApi.upload.path}`, { method: 'POST', headers, body });
      keys.push((await answerOf(mediaApi.upload, response)).key);
    }
    return keys;
  }

  private async signIn(contact: string): Promise<Session> {
    const code = await this.server.codeFor(contact, () => this.call(null, authApi.requestCode, { body: { contact } }));
    return this.call(null, authApi.signIn, { body: { contact, code } });
  }
}

async function answerOf<R extends Route>(route: R, response: Response): Promise<ResponseOf<R>> {
  if (!response.ok) throw new Error(`${route.method} ${route.path} answered ${await response.text()}`);
  return route.response.parse(await response.json()) as ResponseOf<R>;
}
