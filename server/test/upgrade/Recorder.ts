import { randomUUID } from 'node:crypto';
import type { Client } from '../client';
import type { TestServer } from '../harness';
import { comparable, type Exchange, type Recording } from './recording';

/** Talks to a server as named callers, and notes what to ask it again after the upgrade. */
export class Recorder {
  readonly callers: Recording['callers'] = {};
  readonly ids: Recording['ids'] = {};
  private readonly creates: Pick<Exchange, 'caller' | 'path' | 'body'>[] = [];
  private readonly reads: Pick<Exchange, 'caller' | 'path'>[] = [];

  constructor(readonly server: TestServer) {
    this.callers.customerApp = { token: server.customerApp.token };
  }

  as(name: string): Client {
    return this.server.anonymous.with(this.callers[name]);
  }

  create(caller: string, path: string, draft: object) {
    const body = { id: randomUUID(), ...draft };
    this.creates.push({ caller, path, body });
    return this.as(caller).post(path, body);
  }

  read(caller: string, ...paths: string[]): void {
    this.reads.push(...paths.map(path => ({ caller, path })));
  }

  async finish(): Promise<Recording> {
    const replay = async (method: string, requests: typeof this.creates) => {
      const exchanges: Exchange[] = [];
      for (const request of requests) {
        const { status, body } = await this.as(request.caller).send(method, request.path, request.body);
        exchanges.push({ ...request, status, answer: comparable(body) });
      }
      return exchanges;
    };
    // A request marks its rider as seen, so the answers only settle in the second round.
    await replay('GET', this.reads);
    const [creates, reads] = [await replay('POST', this.creates), await replay('GET', this.reads)];
    return { now: new Date(this.server.clock.now()).toISOString(), callers: this.callers, ids: this.ids, creates, reads };
  }
}
