'use dom';

import 'leaflet/dist/leaflet.css';
import './leaflet-map.css';
import type { DOMProps } from 'expo/dom';
import { useEffect, useRef, type CSSProperties } from 'react';
import { LeafletScene } from './LeafletScene';
import type { MapSurfaceProps } from './mapProps';

interface WebViewProps {
  dom?: DOMProps;
  onReady?: () => void;
}

/** Expo asks that a DOM component be its file's default export. */
export default function LeafletMap(props: MapSurfaceProps & WebViewProps): React.JSX.Element {
  const { accessibilityLabel, isInteractive, palette, tileUrl, noStreetsNote } = props;
  const container = useRef<HTMLDivElement>(null);
  const scene = useRef<LeafletScene>(null);
  const onReady = useRef(props.onReady);

  useEffect(() => {
    const opened = new LeafletScene(container.current!, isInteractive);
    scene.current = opened;
    return () => opened.close();
  }, [isInteractive]);

  useEffect(() => scene.current?.show(props));
  useEffect(() => void onReady.current?.(), []);

  const colours = {
    '--map-ground': palette.tones.neutral.background,
    '--map-surface': palette.surface,
    '--map-ink': palette.text,
    '--map-line': palette.outline,
  } as CSSProperties;

  return (
    <div className="map-frame" style={colours}>
      <div ref={container} role="group" aria-label={accessibilityLabel} />
      {tileUrl === null && <p className="map-note">{noStreetsNote}</p>}
    </div>
  );
}
