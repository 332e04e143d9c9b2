import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { DiscardDialog } from '../../components/DiscardDialog';
import { InlineBanner } from '../../components/InlineBanner';
import { Page } from '../../components/Page';
import { useIsOffline } from '../../hooks/device/useConnection';
import type { Editor } from '../../hooks/forms/useEditor';
import { ConfirmDialog } from './ConfirmDialog';
import { ConflictDialog } from './ConflictDialog';

type EditorPageProps = PropsWithChildren<{
  editor: Editor;
  isSaveDisabled?: boolean;
  worksOffline?: boolean;
  /** For a record that exists: its name, what deleting it does, and the function that deletes it. */
  removal?: { name: string; warning: string; remove: () => Promise<void> } | null;
}>;

/** A form's page: Save in the footer, Delete after the fields, and a question before input or the record is lost. */
export function EditorPage({ editor, isSaveDisabled, worksOffline, removal, children }: EditorPageProps): ReactElement {
  const { t } = useTranslation();
  const isBlocked = useIsOffline() && !worksOffline;
  const [isDeleting, setIsDeleting] = useState(false);
  const footer = (
    <>
      {editor.error !== null && <InlineBanner tone="danger" text={editor.error} />}
      <ActionButton
        kind="main"
        label={t('common.save')}
        isDisabled={isSaveDisabled || isBlocked}
        isLoading={editor.isSaving}
        onPress={editor.submit}
      />
    </>
  );

  return (
    <Page footer={footer}>
      {children}
      {removal && (
        <ActionButton isDestructive icon="delete" label={t('common.delete')} isDisabled={isBlocked} onPress={() => setIsDeleting(true)} />
      )}
      {removal && isDeleting && (
        <ConfirmDialog
          title={t('editor.deleteQuestion', { name: removal.name })}
          text={removal.warning}
          confirm={{ label: t('common.delete') }}
          onConfirm={() => removal.remove().then(editor.guard.finish)}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {editor.conflict && <ConflictDialog {...editor.conflict} />}
      <DiscardDialog {...editor.guard} />
    </Page>
  );
}
