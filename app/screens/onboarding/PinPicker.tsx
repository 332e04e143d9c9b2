import type { Point } from '@merchant-delivery/domain/fields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { CoordinatesField } from '../../components/CoordinatesField';
import { MapCanvas } from '../../components/map/MapCanvas';
import { useOwnPosition } from '../../hooks/delivery/useOwnPosition';
import { useMapboxToken } from '../../hooks/account/useSession';
import { radius } from '../../utils/theme';

/**
 * The shop's pin, moved by a tap, a drag, pasted coordinates or the device's position. The map opens on the pin; give it a new
 * `key` to start elsewhere.
 */
export function PinPicker({ pin, onMove }: { pin: Point; onMove: (pin: Point) => void }): ReactElement {
  const { t } = useTranslation();
  const [focus, setFocus] = useState(pin);
  const locate = useOwnPosition(jumpTo);

  function jumpTo(point: Point): void {
    setFocus(point);
    onMove(point);
  }

  return (
    <>
      <MapCanvas
        mapboxToken={useMapboxToken()}
        accessibilityLabel={t('place.map')}
        markers={[{ id: 'store', kind: 'store', point: pin, label: t('place.store'), isDraggable: true }]}
        focus={[focus]}
        onPress={onMove}
        onMarkerDrag={(_id, point) => onMove(point)}
        style={styles.map}
      />
      <CoordinatesField point={pin} onPoint={jumpTo} />
      <ActionButton icon="my-location" label={t('place.useMyLocation')} isLoading={locate.isRunning} onPress={locate.run} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 280, borderRadius: radius.md, overflow: 'hidden' },
});
