import type { Point } from '@merchant-delivery/domain/fields';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { t } from 'i18next';
import { TranslatedError } from '../../utils/errors';

/** One reading, for placing a pin. */
export async function locateDevice(): Promise<Point> {
  try {
    await requestForegroundPermissionsAsync();
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    throw new TranslatedError(t('place.notLocated'));
  }
}
