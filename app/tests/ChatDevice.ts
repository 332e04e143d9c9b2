// The app's chat services on a real socket whose frames a test can lose or repeat.
import { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import { createChatServices } from '../services/chat/createChatServices';
import { Channel } from '../services/live/Channel';
import { ServerClock } from '../services/live/ServerClock';
import { cacheOn } from './cacheOn';

export class ChatDevice {
  disk = new Map();
  foreground = createStore(() => ({ isInFront: true }));
  alerts = { chime: jest.fn(), dismiss: jest.fn(), silence: jest.fn() };
  /** For each of the next frames of these types, how many copies arrive. */
  copies = { 'message.new': [], 'message.read': [], ack: [] };
  isCutOff = false;

  constructor(caller, role) {
    this.caller = caller;
    this.role = role;
  }

  start() {
    const { disk, caller } = this;
    const host = {
      serverUrl: caller.url,
      openSocket: (url, token) => this.openSocket(url, token),
      onNetworkChange: () => () => {},
      foreground: this.foreground,
      clock: new ServerClock(),
      alerts: this.alerts,
    };
    const channel = new Channel(host, { token: caller.token, membershipId: caller.id }, cacheOn(disk), () => {});
    this.live = channel.parts.live;
    this.chat = createChatServices(channel.parts, { id: caller.id ?? null, role: this.role });
    this.stop = channel.run(this.chat.running);
    return this;
  }

  restart() {
    this.stop();
    return this.start();
  }

  get book() {
    return this.chat.threads.store.getState();
  }

  get outgoing() {
    return this.chat.outbox.store.getState().outgoing;
  }

  /** Resolves once the list has been fetched after a start. */
  ready() {
    return new Promise(resolve => this.chat.threads.store.subscribe(({ load }) => load === 'fresh' && resolve(this)));
  }

  cutOff() {
    this.isCutOff = true;
    this.socket?.terminate();
  }

  reconnect() {
    this.isCutOff = false;
    if (this.socket) this.live.reconnect();
  }

  async open(threadId) {
    const reader = this.chat.reading.open(threadId);
    await this.chat.reading.load(threadId);
    return reader;
  }

  type(threadId, text) {
    this.chat.outbox.setDraft(threadId, text);
    this.chat.outbox.sendDraft(threadId);
  }

  openSocket(url, token) {
    const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
    const seenByApp = { send: data => socket.send(data), close: () => socket.terminate() };
    socket.on('error', () => {}).on('close', code => seenByApp.onclose?.({ code }));
    socket.on('message', bytes => {
      const data = String(bytes);
      const copies = this.copies[JSON.parse(data).type]?.shift() ?? 1;
      for (let copy = 0; copy < copies; copy++) seenByApp.onmessage?.({ data });
    });
    if (this.isCutOff) socket.terminate();
    this.socket = socket;
    return seenByApp;
  }
}
