import { size, type Palette } from '../../utils/theme';
import type { MapArea, MapMarker } from './mapProps';

export const TILE_SIZE = 512;
export const MAX_ZOOM = 19;

export const mapboxTileUrl = (token: string, { isDark }: Palette): string =>
  `https://api.mapbox.com/styles/v1/mapbox/${isDark ? 'dark-v11' : 'streets-v12'}/tiles/${TILE_SIZE}/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(token)}`;

/** Room round the fitted points for a pin's height, the scale and the credits. */
export const FIT_PADDING = { top: 60, right: 40, bottom: 40, left: 40 };

/** Every marker is drawn in a square of this size, which is also the target for a thumb. */
export const MARKER_SIZE = size.touch;

const PIN = 'M22 43C18 37 6 29 6 18a16 16 0 0 1 32 0c0 11-12 19-16 25z';
const disc = (radius: number): string => `M22 ${22 - radius}a${radius} ${radius} 0 1 0 0.01 0z`;

const SHOP = 'M15 11h14l2 5H13zM15 16v9h14v-9M20 25v-5h4v5';
const HOUSE = 'M13 18l9-8 9 8M16 16v9h12v-9M22 25v-4';
const BICYCLE = 'M16 22a3.5 3.5 0 1 0 .01 0zM28 22a3.5 3.5 0 1 0 .01 0zM16 25.500l4-7h6M19 16l3 9.5 4-7M28 25.500L25 15h3';

/** `anchorY` is how far below the top of the square the marker's point lies. */
export function markerLook(kind: MapMarker['kind'], palette: Palette): { svg: string; anchorY: number } {
  const { shape, fill, glyph, foreground } = {
    store: { shape: PIN, fill: palette.primary, glyph: SHOP, foreground: palette.onPrimary },
    destination: { shape: PIN, fill: palette.accent, glyph: HOUSE, foreground: palette.onAccent },
    rider: { shape: disc(17), fill: palette.tones.success.foreground, glyph: BICYCLE, foreground: palette.surface },
    corner: { shape: disc(8), fill: palette.primary, glyph: null, foreground: palette.onPrimary },
  }[kind];
  const svg = `<svg aria-hidden="true" viewBox="0 0 44 44" width="${MARKER_SIZE}" height="${MARKER_SIZE}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${shape}" fill="${fill}" stroke="${palette.surface}" stroke-width="2"/>
    ${glyph ? `<path d="${glyph}" fill="none" stroke="${foreground}" stroke-width="1.8"/>` : ''}
  </svg>`;
  return { svg, anchorY: shape === PIN ? MARKER_SIZE : MARKER_SIZE / 2 };
}

export function areaLook({ isMuted }: MapArea, palette: Palette): { stroke: string; fill: string; width: number } {
  const stroke = isMuted ? palette.outline : palette.primary;
  return { stroke, fill: `${stroke}2E`, width: isMuted ? 1.5 : 3 };
}
