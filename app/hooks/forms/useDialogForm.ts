import { useUnloadQuestion } from '../device/useUnloadQuestion';
import { useSchemaForm } from './useSchemaForm';

/** A dialog's form. Nothing keeps what is typed into it, so a browser asks before it reloads. */
export const useDialogForm: typeof useSchemaForm = (schema, defaultValues, mode) => {
  const form = useSchemaForm(schema, defaultValues, mode);
  useUnloadQuestion(form.formState.isDirty);
  return form;
};
