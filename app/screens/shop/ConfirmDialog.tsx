import type { PropsWithChildren, ReactElement } from 'react';
import type { ActionButtonProps } from '../../components/ActionButton';
import { PromptDialog } from '../../components/PromptDialog';
import { useAction } from '../../hooks/useAction';

type ConfirmDialogProps = PropsWithChildren<{
  title: string;
  text: string;
  confirm: Pick<ActionButtonProps, 'label' | 'isDisabled'>;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}>;

/** Asks before a step that cannot be taken back, and stays open with the reason if it fails. */
export function ConfirmDialog({ confirm, onConfirm, onClose, ...dialog }: ConfirmDialogProps): ReactElement {
  const action = useAction(() => onConfirm().then(onClose), 'inline');
  return (
    <PromptDialog
      {...dialog}
      failure={action.failure}
      onCancel={onClose}
      confirm={{ ...confirm, isDestructive: true, isLoading: action.isRunning, onPress: action.run }}
    />
  );
}
