import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { Hub } from './hub.ts';

async function connected(hub, topic) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  onTestFinished(() => {
    client.terminate();
    server.close();
  });
  const events = [];
  client.on('message', (data) => events.push(JSON.parse(data.toString())));
  hub.join(topic, socket);
  return { client, socket, events };
}

test("a burst of a lot's changes is sent as its first and its last", async () => {
  const hub = new Hub();
  const { events } = await connected(hub, 'lot:a');
  for (let version = 1; version <= 500; version++)
    hub.deliver({ topic: 'lot:a', event: { type: 'LotChanged', lot: { version } } });
  await expect.poll(() => events.map(({ lot }) => lot.version)).toEqual([1, 500]);
});

test('a reader that stops reading is dropped while its backlog is small, and the others carry on', async () => {
  const hub = new Hub();
  const [stalled, healthy] = [await connected(hub, 'everyone'), await connected(hub, 'everyone')];
  stalled.client.pause();
  let sent = 0;
  let backlogBytes = 0;
  for (; sent < 20_000 && stalled.socket.readyState === WebSocket.OPEN; sent++) {
    backlogBytes = Math.max(backlogBytes, stalled.socket.bufferedAmount);
    hub.deliver({ topic: 'everyone', event: { type: 'Heartbeat', now: 'x'.repeat(4000) } });
    await nextTurn();
  }

  expect(stalled.socket.readyState).not.toBe(WebSocket.OPEN);
  expect(backlogBytes).toBeLessThan(300 * 1024);
  await expect.poll(() => healthy.events.length).toBe(sent);
});
