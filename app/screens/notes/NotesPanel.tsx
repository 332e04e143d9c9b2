import { MAX_NOTES } from '@merchant-delivery/domain/notes';
import type { Order } from '@merchant-delivery/domain/orders';
import { MINUTE_MS } from '@merchant-delivery/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { MessageText } from '../../components/MessageText';
import { Panel } from '../../components/Panel';
import { useIsOffline } from '../../hooks/device/useConnection';
import { useNow } from '../../hooks/device/useServerTime';
import { useFormats } from '../../hooks/display/useFormats';
import { useAddNote } from '../../hooks/orders/useNotes';
import { noteStatusOf } from '../../utils/noteStatus';
import { MessageTextDialog } from '../shared/MessageTextDialog';
import { NoteStatusLine } from './NoteStatusLine';

function NoteDialog({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const addNote = useAddNote();
  // One id for every try at the same text, so that a lost reply cannot pin it twice.
  const [ids] = useState(() => new Map<string, string>());

  function save(body: string): Promise<void> {
    const id = ids.get(body) ?? uuid();
    ids.set(body, id);
    return addNote(orderId, { id, body });
  }

  return (
    <MessageTextDialog
      title={t('notes.add')}
      text={t('notes.sendHint')}
      label={t('notes.note')}
      confirmLabel={t('notes.send')}
      onSave={save}
      onClose={onClose}
    />
  );
}

/** The shop's notes for the rider, and whether the rider has seen each. */
export function NotesPanel({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const now = useNow(MINUTE_MS);
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const { notes } = order;
  const canAdd = order.finished_at === null && notes.length < MAX_NOTES;
  const add = { icon: 'push-pin', isDisabled: isOffline, onPress: () => setIsAdding(true) } as const;

  return (
    <>
      {notes.length === 0 ? (
        canAdd && (
          <Panel isFlush>
            <ListRow title={t('notes.add')} {...add} />
          </Panel>
        )
      ) : (
        <Panel title={t('notes.title')}>
          {notes.map(note => (
            <View key={note.id}>
              <MessageText body={note.body} />
              <NoteStatusLine status={noteStatusOf(order, note)} time={note.seen_at === null ? undefined : moment(note.seen_at, now)} />
            </View>
          ))}
          {canAdd && <ActionButton kind="plain" label={t('notes.add')} {...add} />}
        </Panel>
      )}
      {isAdding && <NoteDialog orderId={order.id} onClose={() => setIsAdding(false)} />}
    </>
  );
}
