import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import type { Identified, RecordList } from '../../services/shop/RecordList';
import type { Replica } from '../../services/shop/Replica';
import type { ReplicaState } from '../../stores/replicaStore';

export interface Watched<Value> extends ReplicaState<Value> {
  reload: () => void;
}

/** Shows what is held at once, and fetches it again whenever the screen comes to the front. */
export function useReplica<Value>(replica: Replica<Value>): Watched<Value> {
  useFocusEffect(useCallback(() => replica.watch(), [replica]));
  return { ...useStore(replica.store), reload: () => void replica.refresh() };
}

/** The record that an editor is open on. It outlasts its own removal from the list, so that the editor does not vanish under the user. */
export function useOpenedRecord<Item extends Identified>(list: Watched<Item[]>, id: string | undefined): Watched<Item> {
  const listed = list.value?.find(item => item.id === id);
  const [lastSeen, setLastSeen] = useState(listed);
  if (listed && listed !== lastSeen) setLastSeen(listed);
  return { ...list, value: listed ?? lastSeen ?? null };
}

/** One id for every try at saving a new record, so that a lost reply cannot make two. */
export function useRecordId(record: Identified | null): string {
  const [newId] = useState(() => uuid());
  return record?.id ?? newId;
}

export interface RecordWrites<Item> {
  id: string;
  save: (fields: Partial<Item>, changed: Partial<Item>) => Promise<void>;
  remove: () => Promise<void>;
}

/** Adds a record whole, or sends an existing one's changed fields alone. */
export function useRecordWrites<Item extends Identified>(list: RecordList<Item>, record: Item | null): RecordWrites<Item> {
  const id = useRecordId(record);
  return { id, save: (fields, changed) => (record ? list.change(id, changed) : list.add(id, fields)), remove: () => list.remove(id) };
}
