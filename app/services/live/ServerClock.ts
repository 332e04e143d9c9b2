import { EventEmitter } from 'eventemitter3';

/** Smaller corrections are the network's jitter, and not worth a redraw. */
const JUMP_MS = 1000;

/** The server's time. Every time rule in the app reads this clock, so a device that is a day off behaves the same. */
export class ServerClock {
  private offsetMs = 0;
  private readonly events = new EventEmitter<{ jump: [] }>();

  now(): number {
    return Date.now() + this.offsetMs;
  }

  sync(serverNow: string): void {
    const correctionMs = Date.parse(serverNow) - this.now();
    this.offsetMs += correctionMs;
    if (Math.abs(correctionMs) >= JUMP_MS) this.events.emit('jump');
  }

  onJump(listener: () => void): () => void {
    this.events.on('jump', listener);
    return () => this.events.off('jump', listener);
  }
}
