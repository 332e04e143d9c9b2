import type { PropsWithChildren, ReactElement } from 'react';
import type { ActionButtonProps } from '../../components/ActionButton';
import { PromptDialog } from '../../components/PromptDialog';
import { useDialogAction } from '../../hooks/forms/useDialogAction';

type ConfirmDialogProps = PropsWithChildren<{
  title: string;
  text: string;
  confirm: Pick<ActionButtonProps, 'label' | 'isDisabled' | 'isDestructive'>;
  cancelLabel?: string;
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}>;

/** Asks before a step that cannot be taken back, and stays open with the reason if it fails. */
export function ConfirmDialog({ confirm, onConfirm, onClose, ...dialog }: ConfirmDialogProps): ReactElement {
  const action = useDialogAction(async () => onConfirm(), onClose);
  return (
    <PromptDialog
      {...dialog}
      error={action.error}
      onCancel={onClose}
      confirm={{ isDestructive: true, ...confirm, isLoading: action.isRunning, onPress: action.run }}
    />
  );
}
