import { Children, createContext, isValidElement, useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

/** Where a control is: its position in each list around it. When this changes, it has moved into another's place. */
export const PlaceContext = createContext('');

export function Place({ index, children }: PropsWithChildren<{ index: number }>): ReactElement {
  return <PlaceContext value={`${useContext(PlaceContext)}/${index}`}>{children}</PlaceContext>;
}

/** Gives each child its position among the children that are shown. */
export function Places({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Place key={isValidElement(child) ? child.key : index} index={index}>
      {child}
    </Place>
  ));
}
