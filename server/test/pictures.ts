import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import type { Client } from './client';

export const plainPicture = (width = 64, height = 48) => sharp({ create: { width, height, channels: 3, background: '#c87f32' } });

export const noisePicture = (width: number, height: number) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });

/** Uploads a small photo, and gives its URL. */
export async function uploadPhoto(uploader: Client, purpose: 'proof' | 'product'): Promise<string> {
  const reply = await uploader.upload(purpose, await plainPicture().jpeg().toBuffer());
  if (reply.status !== 201) throw new Error(`The upload answered ${reply.outcome}`);
  return reply.body.url;
}
