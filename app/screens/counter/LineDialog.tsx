import { wholeNumberField } from '@merchant-delivery/domain/fields';
import { basketLineSchema, MAX_QTY } from '@merchant-delivery/domain/storefront';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '../../components/FormField';
import { PromptDialog } from '../../components/PromptDialog';
import { useDialogForm } from '../../hooks/forms/useDialogForm';
import { translateFieldError } from '../../hooks/forms/useSchemaForm';
import type { DraftLine } from '../../services/counter/orderDraft';

const { note, options } = basketLineSchema.shape;

/** One option on each line. An error of any of them is the whole field's. */
const optionLinesField = z.string().transform((input, context) => {
  const lines = input.split('\n').filter(line => line.trim() !== '');
  const { data, error } = options.safeParse(lines, { error: translateFieldError });
  if (error) context.issues.push({ code: 'custom', input, message: error.issues[0]?.message });
  return data ?? z.NEVER;
});

const lineFormSchema = z.object({ qty: wholeNumberField(0, MAX_QTY), options: optionLinesField, note });

interface LineDialogProps {
  line: DraftLine;
  onSave: (fields: z.infer<typeof lineFormSchema>) => void;
  onClose: () => void;
}

export function LineDialog({ line, onSave, onClose }: LineDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useDialogForm(lineFormSchema, { qty: line.qty, options: line.options.join('\n'), note: line.note });
  const save = handleSubmit(fields => {
    onSave(fields);
    onClose();
  });

  return (
    <PromptDialog title={line.name} onCancel={onClose} confirm={{ label: t('common.save'), onPress: save }}>
      <FormField control={control} name="qty" label={t('counter.qty')} inputMode="numeric" selectTextOnFocus />
      <FormField control={control} name="options" label={t('counter.options')} hint={t('counter.optionsHint')} multiline />
      <FormField control={control} name="note" label={t('counter.note')} multiline />
    </PromptDialog>
  );
}
