import type { ReactElement, RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import { RowIndexContext } from './taps/useTapGuard';

/** The `CellRendererComponent` of every FlashList. It tells the tap guard when a row moves. Only the web twin has to sort the cells. */
export function ReadingOrderCell({ index, ...props }: ViewProps & { index: number; ref: RefObject<View | null> }): ReactElement {
  return (
    <RowIndexContext value={index}>
      <View {...props} />
    </RowIndexContext>
  );
}
