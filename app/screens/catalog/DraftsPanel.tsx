import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '../../components/GlyphButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { useAction } from '../../hooks/useAction';
import { useWaitingDrafts } from '../../hooks/useCatalog';
import { useIsOffline } from '../../hooks/useConnection';
import type { CatalogDraft } from '../../services/catalog/catalogDrafts';
import { ConfirmDialog } from '../shop/ConfirmDialog';

export function DraftsPanel(): ReactElement | null {
  const { t } = useTranslation();
  const { drafts, retry, discard } = useWaitingDrafts();
  const isOffline = useIsOffline();
  const retrying = useAction(retry);
  const [doomed, setDoomed] = useState<CatalogDraft | null>(null);
  if (drafts.length === 0) return null;

  return (
    <Panel isFlush>
      <Notice
        isBanner
        tone="warning"
        icon="cloud-off"
        text={t('catalog.unsent', { count: drafts.length })}
        action={{ label: t('common.retry'), isDisabled: isOffline, isLoading: retrying.isRunning, onPress: retrying.run }}
      />
      {drafts.map(draft => (
        <ListRow
          key={draft.id}
          title={draft.name}
          detail={[t(`catalog.actions.${draft.action}`), ...(draft.failure ? [draft.failure] : [])].join(' · ')}
          trailing={<GlyphButton icon="close" label={t('catalog.discardDraft', { name: draft.name })} onPress={() => setDoomed(draft)} />}
        />
      ))}
      {doomed && (
        <ConfirmDialog
          title={t('common.discardQuestion')}
          text={t('catalog.discardWarning', { name: doomed.name })}
          confirm={{ label: t('common.discard') }}
          onConfirm={() => discard(doomed.id)}
          onClose={() => setDoomed(null)}
        />
      )}
    </Panel>
  );
}
