import { useFormContext } from 'react-hook-form';
import type { OrderFields } from '../../services/counter/orderDraft';

type Place = Partial<Pick<OrderFields, 'lat' | 'lng' | 'zone_id'>>;

/** Replaces the order form's place with the user's own choice: a point, a zone, or nothing yet. */
export function useSetPlace(): (place: Place) => void {
  const { setValue, formState } = useFormContext<OrderFields>();
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  return place => {
    for (const name of ['lat', 'lng', 'zone_id'] as const) setValue(name, place[name] ?? null, options);
    setValue('pointAddress', null);
  };
}
