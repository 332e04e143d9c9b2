import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { PromptDialog } from '../../components/PromptDialog';
import type { EditConflict } from '../../hooks/forms/useEditor';

export function ConflictDialog({ replaceTheirs, showTheirs, keepEditing }: EditConflict): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptDialog
      title={t('editor.conflict')}
      text={t('editor.conflictHint')}
      cancelLabel={t('common.keepEditing')}
      onCancel={keepEditing}
      confirm={{ label: t('editor.replace'), isDestructive: true, onPress: replaceTheirs }}
    >
      <ActionButton label={t('editor.showTheirs')} onPress={showTheirs} />
    </PromptDialog>
  );
}
