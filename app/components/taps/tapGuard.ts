import type { LayoutRectangle } from 'react-native';
import { createStore } from 'zustand';
import { size } from '../../utils/theme';

/** Longer than a double tap, and about as long as it takes to notice a change and stop a finger. */
export const IGNORE_TAPS_MS = 500;

/** A control that goes away later than this after its tap was not removed by that tap. */
const TAP_EFFECT_MS = 2000;

/** The second tap of a double tap lands this close to the first. */
const DOUBLE_TAP_RADIUS = size.touch;

export interface BlockedArea extends LayoutRectangle {
  id: number;
}

/** The parts of the window that ignore taps right now. `TapArea` covers them. */
export const blockedAreas = createStore<BlockedArea[]>(() => []);

let lastId = 0;
let lastTouch: { x: number; y: number } | null = null;
let lastPress: { control: object; at: number } | null = null;
let isInPress = false;

export function recordTouch(x: number, y: number): void {
  lastTouch = { x, y };
}

export function recordPress(control: object): void {
  lastPress = { control, at: Date.now() };
  isInPress = true;
  // React draws the result of a press before any timer runs.
  setTimeout(() => (isInPress = false));
}

/** Whether what is being drawn now is the direct result of the user's own press. */
export const isHandlingPress = (): boolean => isInPress;

export function blockArea(area: LayoutRectangle): void {
  const id = ++lastId;
  blockedAreas.setState(areas => [...areas, { ...area, id }], true);
  setTimeout(() => blockedAreas.setState(areas => areas.filter(other => other.id !== id), true), IGNORE_TAPS_MS);
}

/** Call it when something else comes under the finger. The rest of the window still takes taps. */
export function blockLastTouch(): void {
  if (!lastTouch) return;
  const width = 2 * DOUBLE_TAP_RADIUS;
  blockArea({ x: lastTouch.x - DOUBLE_TAP_RADIUS, y: lastTouch.y - DOUBLE_TAP_RADIUS, width, height: width });
}

export function blockIfJustPressed(control: object): void {
  if (lastPress?.control === control && Date.now() - lastPress.at < TAP_EFFECT_MS) blockLastTouch();
}
