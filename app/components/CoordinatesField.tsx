import { readCoordinates } from '@merchant-delivery/domain/coordinates';
import type { Point } from '@merchant-delivery/domain/fields';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from './FormField';

/** Takes a point as pasted coordinates or a maps link. It empties itself when the point is moved in another way. */
export function CoordinatesField({ point, onPoint }: { point: Point | null; onPoint: (point: Point) => void }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, reset, setError } = useForm({ defaultValues: { text: '' } });
  const [lat, lng] = [point?.lat, point?.lng];

  useEffect(() => {
    const typed = readCoordinates(getValues('text'));
    if (typeof typed === 'string' || typed.lat !== lat || typed.lng !== lng) reset({ text: '' });
  }, [lat, lng, getValues, reset]);

  function explain(): void {
    const text = getValues('text');
    const read = readCoordinates(text);
    if (typeof read === 'string' && text.trim() !== '') setError('text', { message: t(`place.${read}`) });
  }

  function change(text: string): void {
    reset({ text });
    const read = readCoordinates(text);
    if (typeof read !== 'string') onPoint(read);
    // Coordinates may be only half typed, but a link is pasted whole.
    else if (read === 'link_without_point') explain();
  }

  return (
    <FormField
      control={control}
      name="text"
      label={t('place.coordinates')}
      hint={t('place.coordinatesHint')}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={change}
      onBlur={explain}
      onSubmitEditing={explain}
    />
  );
}
