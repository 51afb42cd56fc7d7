import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect } from 'vitest';
import { WebSocket } from 'ws';

/** One user's view of the API, over real HTTP. */
export class Client {
  constructor(baseUrl, token, user) {
    Object.assign(this, { baseUrl, token, user, id: user?.id });
  }

  /** The same user, at another node. */
  at(server) {
    return new Client(() => `http://localhost:${server.port}`, this.token, this.user);
  }

  async call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl() + path, {
      method,
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...(method !== 'GET' && { 'idempotency-key': randomUUID() }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, bytes, body: json };
  }

  async ok(...request) {
    const { status, body } = await this.call(...request);
    expect(status, JSON.stringify(body)).toBe(200);
    return body;
  }

  async refused(...request) {
    const { status, headers, body } = await this.call(...request);
    expect(headers.get('content-type'), JSON.stringify(body)).toContain('application/problem+json');
    expect(body.status).toBe(status);
    return body;
  }

  get(path) {
    return this.ok('GET', path);
  }

  async upload(bytes, fields = {}) {
    return (await this.ok('POST', '/media', formWith(bytes, 'photo.jpg', fields))).key;
  }

  /** The kinds of notice in the inbox, oldest first, about one subject or all. */
  async notices(subjectId) {
    const { items } = await this.get('/api/notifications?limit=50');
    return items
      .filter(({ subject }) => !subjectId || subject.id === subjectId)
      .map(({ kind }) => kind)
      .reverse();
  }

  async connect(token = this.token) {
    const socket = new WebSocket(`${this.baseUrl().replace('http', 'ws')}/api/live`);
    const events = [];
    socket.on('message', (data) => events.push(JSON.parse(data.toString())));
    const closed = once(socket, 'close').then(([code]) => code);
    await once(socket, 'open');
    const send = (command) => socket.send(JSON.stringify(command));
    send({ type: 'Authenticate', token });
    await Promise.race([once(socket, 'message'), closed]);
    return { send, closed, events, of: (type) => events.filter((event) => event.type === type) };
  }
}

export function formWith(bytes, fileName, fields = {}) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), fileName);
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}
