import { nameField } from '@merchant-delivery/domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '../../components/FormField';
import { PromptDialog } from '../../components/PromptDialog';
import { useDialogAction } from '../../hooks/forms/useDialogAction';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';

const nameSchema = z.object({ name: nameField });

interface NameDialogProps {
  title: string;
  name?: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({ title, name = '', onSave, onClose }: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(nameSchema, { name });
  const action = useDialogAction(onSave, onClose);
  const submit = form.handleSubmit(values => action.run(values.name));
  return (
    <PromptDialog
      title={title}
      error={action.error}
      onCancel={onClose}
      confirm={{ label: t('common.save'), isLoading: action.isRunning, onPress: submit }}
    >
      <FormField control={form.control} name="name" label={t('editor.name')} autoFocus onSubmitEditing={() => void submit()} />
    </PromptDialog>
  );
}
