type PhotoFormat = 'JPEG' | 'PNG' | 'WebP' | 'HEIC' | 'AVIF' | 'SVG';

const SIGNATURES: [PhotoFormat, RegExp][] = [
  ['JPEG', /^\xff\xd8\xff/],
  ['PNG', /^\x89PNG/],
  ['WebP', /^RIFF.{4}WEBP/s],
  ['AVIF', /^.{4}ftypavi/s],
  ['HEIC', /^.{4}ftyp(hei|hev|mif1|msf1)/s],
  ['SVG', /<svg/i],
];
const SIGNATURE_BYTES = 1024;

const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

const textOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes);
const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** By content, since a file's name and type are only claims. */
export function formatOf(bytes: Uint8Array): PhotoFormat | null {
  const head = textOf(bytes.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(head))?.[0] ?? null;
}

/** The end marker must follow the pixels: a thumbnail in the header has one of its own, and a motion photo goes on after it. */
function isWholeJpeg(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  let at = 2;
  while (at + 4 <= bytes.length && !(bytes[at] === MARKER && bytes[at + 1] === START_OF_SCAN)) {
    const isSegment = bytes[at] === MARKER && bytes[at + 1] !== MARKER;
    at += isSegment ? 2 + view.getUint16(at + 2) : 1;
  }
  for (let end = bytes.length - 2; end > at; end--) if (bytes[end] === MARKER && bytes[end + 1] === END_OF_IMAGE) return true;
  return false;
}

function isWholePng(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  for (let at = 8; at + 12 <= bytes.length; at += 12 + view.getUint32(at)) {
    if (textOf(bytes.subarray(at + 4, at + 8)) === 'IEND') return true;
  }
  return false;
}

/** Decoders fill the missing part of a cut-off file with grey and report success, which would make a proof of nothing. */
export function isCutOff(bytes: Uint8Array, format: PhotoFormat): boolean {
  if (format === 'JPEG') return !isWholeJpeg(bytes);
  if (format === 'PNG') return !isWholePng(bytes);
  return format === 'WebP' && bytes.length < 8 + viewOf(bytes).getUint32(4, true);
}
