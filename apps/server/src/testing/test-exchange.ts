import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, beforeAll, expect } from 'vitest';
import { startServer } from '../app/index.ts';
import { addOperator } from '../auth/index.ts';
import { readSettings } from '../platform/index.ts';
import { Client } from './client.ts';
import { FixedEngine } from './fixed-engine.ts';

/** Time stands still unless a test moves it, so that boundaries can be tried to the millisecond. */
const START_MS = Date.parse('2027-03-01T12:00:00Z');

/** A real server on a loopback port, with a database of its own, for the tests of one file. */
export function useExchange(options = {}) {
  const market = new TestExchange(options);
  beforeAll(() => market.open());
  afterAll(() => market.dispose());
  return market;
}

export class TestExchange {
  engine = new FixedEngine();
  logLines = [];
  #options;
  #folder;
  #databaseUrl;

  constructor(options) {
    this.#options = options;
  }

  async open() {
    this.#folder = await mkdtemp(join(tmpdir(), 'horti-test-'));
    this.#databaseUrl = process.env.TEST_DATABASE === 'postgres' ? await createDatabase() : undefined;
    this.server = await this.startNode();
    await this.exchange.transact((tx) => addOperator(tx, null, 'operator@example.com'));
    this.operator = await this.signIn('operator@example.com');
  }

  /** Another server on the same data. Only PostgreSQL allows two at once. */
  startNode() {
    const environment = {
      PORT: '0',
      HORTI_DATA: this.#folder,
      DATABASE_URL: this.#databaseUrl,
      ...this.#options.environment,
    };
    const log = pino({ level: 'debug' }, { write: (line) => this.logLines.push(line) });
    return startServer(readSettings(environment, { lan: false, defaultDataFolder: '' }), log, {
      assayEngine: this.#options.realAssay ? undefined : this.engine,
      realNowMs: () => START_MS,
      demo: this.#options.demo ? { onProgress() {} } : undefined,
    });
  }

  async restart(whileDown = async () => {}) {
    await this.server.stop();
    await whileDown();
    this.server = await this.startNode();
  }

  async dispose() {
    await this.server?.stop();
    await rm(this.#folder, { recursive: true });
    if (!this.#options.expectsFaults) expect(this.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  }

  get exchange() {
    return this.server.exchange;
  }

  get db() {
    return this.exchange.db;
  }

  get provider() {
    return this.server.standIns.provider;
  }

  get url() {
    return `http://localhost:${this.server.port}`;
  }

  get anonymous() {
    return new Client(() => this.url);
  }

  /** The time, so many milliseconds from now, as the API writes it. */
  in(ms) {
    return new Date(this.exchange.clock.now().getTime() + ms).toISOString();
  }

  /** Moves the clock, then lets every deadline and job that follows run to its end. */
  async pass(ms = 0) {
    await this.server.standIns.clock.advance(ms);
    await this.server.sweep.fireDue();
    await this.server.jobs.idle();
  }

  async requestCode(contact) {
    const normalised = (await this.anonymous.ok('POST', '/api/auth/code', { contact })).contact;
    const prefix = `sign-in code for ${normalised}: `;
    const message = this.logLines.map((line) => JSON.parse(line).msg).findLast((text) => text?.startsWith(prefix));
    return message.slice(prefix.length);
  }

  async signIn(contact = `${randomUUID()}@example.com`) {
    const code = await this.requestCode(contact);
    const { token, user } = await this.anonymous.ok('POST', '/api/auth/session', { contact, code });
    return new Client(() => this.url, token, user);
  }
}

async function createDatabase() {
  const url = new URL(process.env.TEST_POSTGRES_URL);
  const admin = new pg.Client(url.href);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  url.pathname = name;
  return url.href;
}
