import type { WebSocket } from 'ws';
import { CLOSE_SESSION_ENDED } from '@merchant-delivery/domain/events';
import { audienceOf, type Participant } from '../callers';
import type { Ground, Notice, NoticeListener } from './notices';

const CLOSE_TRY_AGAIN_LATER = 1013;
const MAX_UNSENT_BYTES = 1024 * 1024;

export interface Subscriber {
  socket: WebSocket;
  caller: Participant;
}

/** A client that has stopped reading is dropped. It refetches when it comes back, so nothing is lost. */
export function sendFrame(socket: WebSocket, frame: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(frame);
}

/** This process's open sockets, by audience. */
export class Hub<Client extends Subscriber = Subscriber> implements NoticeListener {
  /** Whether every notice reaches this process. */
  isLive = false;
  /** Changes whenever something ends, so that a handshake can tell that its token needs another look. */
  endings = 0;
  private readonly audiences = new Map<string, Client[]>();

  join(client: Client): void {
    const audience = audienceOf(client.caller);
    this.audiences.set(audience, (this.audiences.get(audience) ?? []).concat(client));
  }

  leave(client: Client): void {
    const audience = audienceOf(client.caller);
    const others = this.audiences.get(audience)?.filter(other => other !== client) ?? [];
    if (others.length > 0) this.audiences.set(audience, others);
    else this.audiences.delete(audience);
  }

  clients(): Client[] {
    return [...this.audiences.values()].flat();
  }

  hear(notices: Notice[]): void {
    for (const notice of notices) {
      if ('ended' in notice) this.end(notice.ended, notice.id);
      else for (const audience of notice.to) this.audiences.get(audience)?.forEach(({ socket }) => sendFrame(socket, notice.frame));
    }
  }

  /** Clients refetch on every connect, so closing their sockets is how a missed event is made good. */
  suspend(): void {
    this.isLive = false;
    this.endings++;
    for (const { socket } of this.clients()) socket.close(CLOSE_TRY_AGAIN_LATER);
  }

  resume(): void {
    this.isLive = true;
  }

  private end(ground: Ground, id: string): void {
    this.endings++;
    for (const { socket, caller } of this.clients()) {
      const grounds: Partial<Record<Ground, string>> = caller;
      if (grounds[ground] === id) socket.close(CLOSE_SESSION_ENDED);
    }
  }
}
