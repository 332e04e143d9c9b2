// The app's delivery services on the real server, with a camera and a photo shelf in memory.
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import { ProofService } from '../services/delivery/ProofService';
import { RiderAlarm } from '../services/delivery/RiderAlarm';
import { RiderService } from '../services/delivery/RiderService';
import { Channel } from '../services/live/Channel';
import { ServerClock } from '../services/live/ServerClock';
import { PhotoService } from '../services/photos/PhotoService';
import { cacheOn } from './cacheOn';

export const fileOf = buffer => ({
  name: 'door.jpg',
  uri: 'memory:',
  bytes: buffer.length,
  formPart: new Blob([buffer]),
  read: async () => buffer,
  discard: jest.fn(),
});

export const doorPhoto = async () =>
  fileOf(
    await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer()
  );

async function decode(file) {
  const picture = sharp(await file.read());
  const encode = async (size, quality) =>
    fileOf(
      await picture
        .resize(size)
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer()
    );
  return { ...(await picture.metadata()), encode, release() {} };
}

export class RiderDevice {
  disk = new Map();
  shelf = new Map();
  alerts = { ring: jest.fn(), chime: jest.fn(), dismiss: jest.fn(), silence: jest.fn() };
  picker = { mayUseCamera: jest.fn(async () => true), pick: jest.fn(doorPhoto), recover: jest.fn(async () => null) };

  constructor(caller) {
    this.caller = caller;
  }

  /** Resolves once the server has answered. */
  async start() {
    const { disk, shelf, caller, alerts, picker } = this;
    const host = {
      serverUrl: caller.url,
      openSocket: (url, token) => new WebSocket(url, ['bearer', token]),
      onNetworkChange: () => () => {},
      foreground: createStore(() => ({ isInFront: true })),
      clock: new ServerClock(),
      alerts,
    };
    const channel = new Channel(host, { token: caller.token, membershipId: caller.id }, cacheOn(disk), () => {});
    this.api = channel.parts.api;
    this.rider = new RiderService(channel.parts);
    this.photos = new PhotoService(this.api, {
      picker,
      decode,
      shelf: { put: async (id, file) => shelf.set(id, file), get: async id => shelf.get(id), remove: async id => shelf.delete(id) },
    });
    this.proofs = new ProofService(channel.parts, this.rider, this.photos);
    this.stop = channel.run([this.rider, this.proofs, new RiderAlarm(alerts, this.rider)]);
    await new Promise(resolve => this.rider.store.subscribe(({ load }) => load === 'fresh' && resolve()));
    return this;
  }

  get state() {
    return this.rider.store.getState();
  }

  jobOf({ assignment }) {
    return this.state.jobs[assignment.id];
  }

  proofOf({ assignment }) {
    return this.proofs.store.getState().proofs[assignment.id];
  }
}
