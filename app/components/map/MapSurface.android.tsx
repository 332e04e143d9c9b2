// On Android react-native-maps needs a Google Maps key, so the web's map is shown there, in a web view.
import { useReducer } from 'react';
import LeafletMap from './LeafletMap';
import type { MapSurfaceProps } from './mapProps';

export function MapSurface(props: MapSurfaceProps): React.JSX.Element {
  // Props that change while the web view loads are lost. Every render sends them all again.
  const [, sendPropsAgain] = useReducer((count: number) => count + 1, 0);
  const dom = { nestedScrollEnabled: props.isInteractive, overScrollMode: 'never', setBuiltInZoomControls: false } as const;
  return <LeafletMap {...props} onReady={sendPropsAgain} dom={dom} />;
}
