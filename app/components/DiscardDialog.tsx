import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from './PromptDialog';

interface DiscardDialogProps {
  isAsking: boolean;
  isSaving?: boolean;
  stay: () => void;
  leave: () => void;
}

export function DiscardDialog({ isAsking, isSaving, stay, leave }: DiscardDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isAsking) return null;
  if (isSaving) {
    return (
      <PromptDialog
        title={t('editor.stillSaving')}
        text={t('editor.stillSavingHint')}
        cancelLabel={t('editor.stay')}
        onCancel={stay}
        confirm={{ label: t('editor.leave'), onPress: leave }}
      />
    );
  }
  return (
    <PromptDialog
      title={t('common.discardQuestion')}
      cancelLabel={t('common.keepEditing')}
      onCancel={stay}
      confirm={{ label: t('common.discard'), isDestructive: true, onPress: leave }}
    />
  );
}
