import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';

const HORTI = join(import.meta.dirname, '../../apps/server/src/horti.ts');
const START_TIMEOUT_MS = 90_000;

export const OPERATOR = 'operator@example.com';

/** A real `horti serve`, empty but for one operator, on a folder and a port of its own. */
export class Server {
  readonly url: string;
  private readonly child: ChildProcess;
  private readonly folder: string;
  private log = '';

  static async start(): Promise<Server> {
    const folder = await mkdtemp(join(tmpdir(), 'horti-e2e-'));
    const port = await freePort();
    const env = { ...process.env, PORT: String(port), HORTI_DATA: folder, DATABASE_URL: undefined };
    await promisify(execFile)(process.execPath, [HORTI, 'operator', 'add', OPERATOR], { env });
    const server = new Server(`http://127.0.0.1:${port}`, spawn(process.execPath, [HORTI, 'serve'], { env }), folder);
    try {
      await expect.poll(() => server.isReady(), { timeout: START_TIMEOUT_MS, intervals: [200] }).toBe(true);
    } catch (cause) {
      await server.stop();
      throw new Error(`The exchange did not start:\n${server.log}`, { cause });
    }
    return server;
  }

  private constructor(url: string, child: ChildProcess, folder: string) {
    this.url = url;
    this.child = child;
    this.folder = folder;
    for (const output of [child.stdout, child.stderr]) {
      output?.setEncoding('utf8').on('data', (text: string) => {
        this.log += text;
      });
    }
  }

  /** The sign-in code that the trial logs in answer to `ask`. */
  async codeFor(contact: string, ask: () => Promise<unknown>): Promise<string> {
    const from = this.log.length;
    const read = (): string => this.log.slice(from).split(`sign-in code for ${contact}: `)[1]?.slice(0, 6) ?? '';
    await ask();
    await expect.poll(read, { intervals: [50] }).toMatch(/^\d{6}$/);
    return read();
  }

  async stop(): Promise<void> {
    if (this.child.exitCode === null && this.child.signalCode === null) {
      this.child.kill();
      await once(this.child, 'exit');
    }
    await rm(this.folder, { recursive: true, force: true });
  }

  private async isReady(): Promise<boolean> {
    if (this.child.exitCode !== null) throw new Error(`horti serve exited with ${this.child.exitCode}`);
    return fetch(`${this.url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  }
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
