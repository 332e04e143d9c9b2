import { lazy, Suspense } from 'react';
import type { MapSurfaceProps } from './mapProps';

const LeafletMap = lazy(() => import('./LeafletMap'));

export function MapSurface(props: MapSurfaceProps): React.JSX.Element {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
