// What the photo service needs of a platform. Each part has an adapter for phones and a twin for browsers.
import type { PhotoSource } from '@merchant-delivery/domain/photos';

export interface PixelSize {
  width: number;
  height: number;
}

/** A file on the device, or a browser's blob. */
export interface PhotoFile {
  name: string;
  uri: string;
  bytes: number;
  formPart: Blob;
  read(): Promise<Uint8Array<ArrayBuffer>>;
  /** Frees a temporary file. */
  discard(): void;
}

export interface PhotoPicker {
  mayUseCamera(): Promise<boolean>;
  /** `null` when the user backs out. */
  pick(source: PhotoSource): Promise<PhotoFile | null>;
  /** The photo that was taken while the system had killed the app to make room for the camera. */
  recover(): Promise<PhotoFile | null>;
}

/** A decoded photo, upright. */
export interface Picture extends PixelSize {
  /** A JPEG without metadata. `quality` runs from 0 to 1. */
  encode(size: PixelSize, quality: number): Promise<PhotoFile>;
  release(): void;
}

export type PhotoDecoder = (file: PhotoFile) => Promise<Picture>;

/** Holds one membership's photos across restarts. */
export interface PhotoStorage {
  put(id: string, file: PhotoFile): Promise<void>;
  get(id: string): Promise<PhotoFile | null>;
  remove(id: string): Promise<void>;
}

/** A compressed photo on the photo storage. Plain data, so a draft can hold it. */
export interface KeptPhoto extends PixelSize {
  id: string;
  bytes: number;
}
