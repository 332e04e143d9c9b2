import type { PropsWithChildren, ReactElement } from 'react';
import type { ActionButtonProps } from '../../components/ActionButton';
import { PromptDialog } from '../../components/PromptDialog';
import { useAnswer } from '../../hooks/useAnswer';

type ConfirmDialogProps = PropsWithChildren<{
  title: string;
  text: string;
  confirm: Pick<ActionButtonProps, 'label' | 'isDisabled' | 'isDestructive'>;
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}>;

/** Asks before a step that cannot be taken back, and stays open with the reason if it fails. */
export function ConfirmDialog({ confirm, onConfirm, onClose, ...dialog }: ConfirmDialogProps): ReactElement {
  const action = useAnswer(async () => onConfirm(), onClose);
  return (
    <PromptDialog
      {...dialog}
      failure={action.failure}
      onCancel={onClose}
      confirm={{ isDestructive: true, ...confirm, isLoading: action.isRunning, onPress: action.run }}
    />
  );
}
