import { noteDraftSchema } from '@merchant-delivery/domain/notes';
import type { ReactElement } from 'react';
import { FormField } from '../../components/FormField';
import { PromptDialog } from '../../components/PromptDialog';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useDialogAction, useDialogError } from '../../hooks/forms/useDialogAction';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';

const textSchema = noteDraftSchema.pick({ body: true });

interface MessageTextDialogProps {
  title: string;
  text?: string;
  label: string;
  confirmLabel: string;
  body?: string;
  onSave: (body: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a text that may be as long as a message: a note, or a saved reply. */
export function MessageTextDialog({ label, confirmLabel, body = '', onSave, onClose, ...dialog }: MessageTextDialogProps): ReactElement {
  const form = useSchemaForm(textSchema, { body });
  const action = useDialogAction(onSave, onClose);
  const isOffline = useIsOffline();
  const error = useDialogError(action);
  const submit = form.handleSubmit(values => action.run(values.body));
  return (
    <PromptDialog
      {...dialog}
      error={error}
      onCancel={onClose}
      confirm={{ label: confirmLabel, isLoading: action.isRunning, isDisabled: isOffline, onPress: submit }}
    >
      <FormField control={form.control} name="body" label={label} autoFocus multiline numberOfLines={3} />
    </PromptDialog>
  );
}
