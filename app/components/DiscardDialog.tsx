import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from './PromptDialog';

interface DiscardDialogProps {
  isAsking: boolean;
  stay: () => void;
  leave: () => void;
}

export function DiscardDialog({ isAsking, stay, leave }: DiscardDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isAsking) return null;
  return (
    <PromptDialog
      title={t('common.discardQuestion')}
      cancelLabel={t('common.keepEditing')}
      onCancel={stay}
      confirm={{ label: t('common.discard'), isDestructive: true, onPress: leave }}
    />
  );
}
