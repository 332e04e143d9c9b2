import { jpegOf } from './blobFile';
import type { PhotoFile, PhotoPicker } from './photoParts';

const [WIDTH, HEIGHT, SCALE] = [400, 300, 8];

/** A paper bag on a doorstep, back to front: a colour and an SVG path each. */
const DOORSTEP = [
  ['#E8DCC8', 'M0 0h400v300H0z'],
  ['#9C9488', 'M0 232h400v68H0z'],
  ['#FAF6EE', 'M112 0h176v224H112z'],
  ['#1F5F74', 'M124 0h152v224H124z'],
  ['#194E60', 'M140 14h52v84h-52zM208 14h52v84h-52zM140 132h52v76h-52zM208 132h52v76h-52z'],
  ['#D9B24C', 'M176 108h48v13h-48zM256 115a7 7 0 1 0 14 0a7 7 0 1 0-14 0'],
  ['#BDB5A8', 'M96 222h208l12 22H84z'],
  ['#6B4A32', 'M128 250h144l14 36H114z'],
  ['#4E8A4A', 'M346 204c-40-22-44-58-34-84c16 14 26 34 30 54c0-32 6-58 20-74c10 30 4 56-6 80c10-16 22-26 36-28c-4 26-20 44-46 52z'],
  ['#B65F3C', 'M320 200h54l-8 52h-38z'],
  ['#E0A458', 'M184 200l-12-48c4-12 18-14 22-4l12 52zM206 200l10-36c6-8 18-4 18 6l-8 30z'],
  ['#C89B62', 'M166 190h64l4 82h-72z'],
  ['#A97E4B', 'M230 190l14 6l4 68l-14 8z'],
  ['#FFFFFF', 'M180 216h36v28h-36z'],
  ['#FF9800', 'M190 230a8 8 0 1 0 16 0a8 8 0 1 0-16 0'],
] as const;

function drawDoorstep(): Promise<PhotoFile> {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH * SCALE, height: HEIGHT * SCALE });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.scale(SCALE, SCALE);
  for (const [colour, path] of DOORSTEP) {
    context.fillStyle = colour;
    context.fill(new Path2D(path));
  }
  return jpegOf(canvas, 1);
}

/** For the demo page: a camera that always sees the same doorstep. The gallery stays real. */
export const withSampleCamera = (picker: PhotoPicker): PhotoPicker => ({
  ...picker,
  pick: source => (source === 'camera' ? drawDoorstep() : picker.pick(source)),
});
