import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { FormField } from '../../components/FormField';
import { useBusiness } from '../../hooks/shop/useBusiness';

type AmountFieldProps<Values extends FieldValues, Output> = ComponentProps<typeof FormField<Values, Output>> & {
  /** In place of the business's currency. */
  unit?: string;
};

export function AmountField<Values extends FieldValues, Output>({ unit, ...field }: AmountFieldProps<Values, Output>): ReactElement {
  const currency = useBusiness()?.currency;
  return <FormField inputMode="decimal" right={<TextInput.Affix text={unit ?? currency ?? ''} />} {...field} />;
}
