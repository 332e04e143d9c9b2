import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../hooks/display/usePalette';
import { MapboxCredits } from './MapboxCredits';
import { mapboxTileUrl } from './mapLook';
import type { MapArea, MapSurfaceProps } from './mapProps';
import { MapSurface } from './MapSurface';

interface MapCanvasProps extends Pick<MapSurfaceProps, 'accessibilityLabel' | 'markers' | 'zoomsByWheel' | 'onPress' | 'onMarkerDrag'> {
  mapboxToken: string | null;
  areas?: MapArea[];
  /** The view fits these whenever their values change. One point is shown at street level. */
  focus: MapSurfaceProps['focus'];
  /** Pass `false` inside a page that scrolls. */
  isInteractive?: boolean;
  /** Must give the map a size: a height, or `flex`. */
  style?: StyleProp<ViewStyle>;
}

export function MapCanvas({ mapboxToken, areas = [], isInteractive = true, style, ...surface }: MapCanvasProps): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const zoomLabels = { zoomInTitle: t('map.zoomIn'), zoomOutTitle: t('map.zoomOut') };
  const tileUrl = mapboxToken ? mapboxTileUrl(mapboxToken, palette) : null;
  return (
    <View style={[styles.frame, { backgroundColor: palette.tones.neutral.background }, style]}>
      <View style={[StyleSheet.absoluteFill, !isInteractive && styles.still]}>
        <MapSurface
          {...surface}
          areas={areas}
          isInteractive={isInteractive}
          tileUrl={tileUrl}
          palette={palette}
          zoomLabels={zoomLabels}
          noStreetsNote={t('map.noStreets')}
          locale={i18n.language}
        />
      </View>
      {tileUrl !== null && <MapboxCredits palette={palette} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  still: { pointerEvents: 'none' },
});
