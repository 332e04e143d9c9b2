import type { ReactElement, RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import { Place } from './taps/places';

/** The `CellRendererComponent` of every FlashList. It tells the tap guard when a row moves. Only the web twin has to sort the cells. */
export function ReadingOrderCell({ index, ...props }: ViewProps & { index: number; ref: RefObject<View | null> }): ReactElement {
  return (
    <Place index={index}>
      <View {...props} />
    </Place>
  );
}
