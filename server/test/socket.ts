import { clearTimeout, setTimeout } from 'node:timers';
import WebSocket from 'ws';
import { PATIENCE_MS } from './wait';

type Data = ReturnType<typeof JSON.parse>;

export interface Frame {
  type: string;
  data: Data;
  ref?: number;
}

/** Keeps every event that it hears, so a test can never start to listen too late. */
export class TestSocket {
  readonly events: Frame[] = [];
  /** The close code. */
  readonly closed: Promise<number>;
  private readonly taken = new WeakSet<Frame>();
  private readonly watchers = new Set<() => void>();
  private readonly pending = new Map<number, { resolve: (frame: Frame) => void; reject: (error: Error) => void }>();
  private lastRef = 0;

  private constructor(readonly raw: WebSocket) {
    this.closed = new Promise(resolve => raw.on('close', resolve));
    void this.closed.then(code => this.pending.forEach(({ reject }) => reject(new Error(`The socket closed with ${code}`))));
    raw.on('message', text => {
      const frame = JSON.parse(String(text));
      const request = this.pending.get(frame.ref);
      if (request) {
        this.pending.delete(frame.ref);
        return request.resolve(frame);
      }
      this.events.push(frame);
      this.watchers.forEach(look => look());
    });
  }

  /** Rejects with "Unexpected server response: 401" where the handshake is refused. */
  static async open(url: string, { token, membershipId }: { token?: string; membershipId?: string }): Promise<TestSocket> {
    const address = `${url.replace('http', 'ws')}/ws${membershipId ? `?membership_id=${membershipId}` : ''}`;
    const socket = new TestSocket(new WebSocket(address, { headers: token ? { authorization: `Bearer ${token}` } : {} }));
    await new Promise((resolve, reject) => socket.raw.once('open', resolve).on('error', reject));
    await socket.next('ready');
    return socket;
  }

  /** The data of the oldest such event that `next` has not given yet. */
  next(type: string, matches: (data: Data) => boolean = () => true): Promise<Data> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error(`No ${type} came; heard ${this.events.map(event => event.type)}`)), PATIENCE_MS);
      const look = () => {
        const frame = this.events.find(event => event.type === type && !this.taken.has(event) && matches(event.data));
        if (!frame) return;
        this.taken.add(frame);
        this.watchers.delete(look);
        clearTimeout(timer);
        resolve(frame.data);
      };
      this.watchers.add(look);
      look();
    });
  }

  heard(type: string): Data[] {
    return this.events.filter(event => event.type === type).map(event => event.data);
  }

  /** Resolves with the `ack` or `error` frame. */
  request(type: unknown, data: unknown): Promise<Frame> {
    const ref = ++this.lastRef;
    return new Promise((resolve, reject) => {
      this.pending.set(ref, { resolve, reject });
      this.raw.send(JSON.stringify({ type, data, ref }), error => error && reject(error));
    });
  }

  /** `ack`, or the error's code. */
  async outcome(type: unknown, data: unknown): Promise<string> {
    const frame = await this.request(type, data);
    return frame.type === 'ack' ? 'ack' : frame.data.code;
  }

  async close(): Promise<void> {
    this.raw.close();
    await this.closed;
  }
}
