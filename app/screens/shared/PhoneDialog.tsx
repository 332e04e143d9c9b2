import { ownMembershipChangeSchema } from '@merchant-delivery/domain/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField';
import { PromptDialog } from '../../components/PromptDialog';
import { useDialogAction } from '../../hooks/forms/useDialogAction';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';

interface PhoneDialogProps {
  title: string;
  phone: string | null;
  /** A blank field removes the number. */
  onSave: (phone: string | null) => Promise<unknown>;
  onClose: () => void;
}

export function PhoneDialog({ title, phone, onSave, onClose }: PhoneDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(ownMembershipChangeSchema, { phone: phone ?? '' });
  const action = useDialogAction(onSave, onClose);
  const submit = form.handleSubmit(values => action.run(values.phone));
  return (
    <PromptDialog
      title={title}
      error={action.error}
      onCancel={onClose}
      confirm={{ label: t('common.save'), isLoading: action.isRunning, onPress: submit }}
    >
      <FormField
        control={form.control}
        name="phone"
        label={t('roster.phoneField')}
        hint={t('roster.phoneHint')}
        inputMode="tel"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
    </PromptDialog>
  );
}
