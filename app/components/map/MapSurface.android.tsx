// On Android react-native-maps needs a Google Maps key, so the web's map is shown there, in a web view.
import LeafletMap from './LeafletMap';
import type { MapSurfaceProps } from './mapProps';

export function MapSurface(props: MapSurfaceProps): React.JSX.Element {
  return (
    <LeafletMap {...props} dom={{ nestedScrollEnabled: props.isInteractive, overScrollMode: 'never', setBuiltInZoomControls: false }} />
  );
}
