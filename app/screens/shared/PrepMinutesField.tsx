import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormField } from '../../components/FormField';

const USUAL_TIMES = [10, 15, 20, 30, 45, 60];

interface PrepMinutesFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onSubmit?: () => void;
}

/** The usual times in one tap, and any other by typing. */
export function PrepMinutesField<Values extends FieldValues, Output>({
  onSubmit,
  ...target
}: PrepMinutesFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController(target);
  const choices = USUAL_TIMES.map(minutes => ({ value: minutes, label: t('time.minutes', { minutes }) }));
  return (
    <>
      <ChoiceChips label={t('orders.usualPrepTimes')} choices={choices} selected={Number(field.value)} onSelect={field.onChange} />
      <FormField {...target} label={t('orders.prepMinutes')} inputMode="numeric" selectTextOnFocus onSubmitEditing={() => onSubmit?.()} />
    </>
  );
}
