import { ReadingOrderCell } from './ReadingOrderCell';

/** Props for a FlashList that is read from its top. Left to itself, it would keep its first row in place and hide a new one above it. */
export const TOP_DOWN_LIST = { CellRendererComponent: ReadingOrderCell, maintainVisibleContentPosition: { disabled: true } };
