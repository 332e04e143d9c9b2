// Draws the icons and synthesises the sounds in app/assets. Run it after changing one, and commit the result.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = name => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

const BLUE = '#1976D2';
const ORANGE = '#FF9800';
const WHITE = '#FFFFFF';

/** A shop's bag on the move, on a 100 × 100 grid. */
const bag = accent => `
  <mask id="tick">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M49 58l7 7 13-14" fill="none" stroke="#000" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path d="M49.5 36v-5a9 9 0 0 1 18 0v5" fill="none" stroke="${WHITE}" stroke-width="4.5"/>
  <path d="M41 35h35a4 4 0 0 1 4 3.700l2.6 34a5 5 0 0 1-5 5.300H39.400a5 5 0 0 1-5-5.300l2.6-34A4 4 0 0 1 41 35z" fill="${WHITE}" mask="url(#tick)"/>
  <path d="M21 46h9M14 57h15M20 68h8" stroke="${accent}" stroke-width="5" stroke-linecap="round"/>`;

function drawIcon(name, size, { ground = '', scale = 1, accent = ORANGE }) {
  const mark = `<g transform="translate(50 50) scale(${scale}) translate(-49 -50)">${bag(accent)}</g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${ground}${mark}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(asset(name));
}

/** A struck bell: the note and two overtones, of which the higher die sooner. */
function bell(hertz, age, decay) {
  if (age < 0) return 0;
  const partial = (multiple, level) => level * Math.sin(2 * Math.PI * hertz * multiple * age) * Math.exp(-age * decay * multiple);
  return Math.min(1, age / 0.004) * (partial(1, 1) + partial(2, 0.35) + partial(3, 0.12));
}

/** 16-bit mono PCM, which both phones accept as a notification sound. */
function wavOf(samples, rate) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF____WAVEfmt ____________________data');
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(rate, 24);
  file.writeUInt32LE(rate * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return file;
}

function synthesise(name, { notes, gap, seconds, decay, volume, rate = 22_050, repeats = 1 }) {
  const samples = Array.from({ length: Math.round(seconds * rate) }, (_, index) => {
    const time = index / rate;
    const fadeOut = Math.min(1, (seconds - time) / 0.1);
    return fadeOut * notes.reduce((sum, hertz, place) => sum + bell(hertz, time - place * gap, decay), 0);
  });
  const peak = Math.max(...samples.map(Math.abs));
  const once = samples.map(sample => (sample * volume) / peak);
  return writeFile(asset(`sounds/${name}`), wavOf(Array(repeats).fill(once).flat(), rate));
}

const BLUE_GROUND = `<rect width="100" height="100" fill="${BLUE}"/>`;
const ORDER_BELL = { notes: [880, 1108.73, 1318.51], gap: 0.17, seconds: 1.2, decay: 3.5, volume: 0.95 };

await Promise.all([
  drawIcon('icon.png', 1024, { ground: BLUE_GROUND, scale: 0.95 }),
  // For a home screen, which may cut them to a circle.
  ...[192, 512].map(size => drawIcon(`../public/icon-${size}.png`, size, { ground: BLUE_GROUND, scale: 0.85 })),
  drawIcon('icon-foreground.png', 1024, { scale: 0.65 }),
  drawIcon('icon-notification.png', 96, { scale: 1.3, accent: WHITE }),
  drawIcon('favicon.png', 96, { ground: `<rect width="100" height="100" rx="22" fill="${BLUE}"/>`, scale: 1.1 }),
  synthesise('order.wav', ORDER_BELL),
  // A notification plays its sound once, and iOS takes none of 30 seconds or more.
  synthesise('ring.wav', { ...ORDER_BELL, rate: 11_025, repeats: 24 }),
  synthesise('message.wav', { notes: [587.33, 783.99], gap: 0.08, seconds: 0.45, decay: 10, volume: 0.4 }),
]);
