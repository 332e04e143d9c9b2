import type { CatalogList, ListChanges } from '@merchant-delivery/domain/catalog';
import { isSameData } from '../../stores/mergeResponse';
import type { Identified } from '../shop/RecordList';
import type { ReplicaParts, ReplicaSource } from '../shop/Replica';

type CatalogRecord = Identified & { deleted_at?: string | null };

/** A list as the server had it at a revision. Without one, it is fetched whole. */
interface Copy<Item> {
  revision: number | null;
  items: Item[];
}

/** A changed record keeps its place, and a new one goes last. */
function withChanges<Item extends CatalogRecord>(held: readonly Item[], changed: readonly Item[]): Item[] {
  return [...new Map([...held, ...changed].map(item => [item.id, item])).values()].filter(item => !item.deleted_at);
}

const isSameList = <Item>(a: readonly Item[], b: readonly Item[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index] || isSameData(item, b[index]));

/**
 * Fetches only what changed in the products or the categories. Changes are applied to the server's last answer, and never to the
 * list on screen: that may hold an edit which the server has lost with a restore from a backup.
 */
export function catalogSource<Item extends CatalogRecord>({ api, cache }: ReplicaParts, list: CatalogList): ReplicaSource<Item[]> {
  let copy: Copy<Item> | null = null;

  async function fetch(): Promise<Item[]> {
    // A screen may ask before the cache has been read.
    const held = copy ?? (await cache.read<Copy<Item>>(list));
    const { revision, is_whole, items, next } = await api.get<ListChanges<Item>>(`/${list}/changes`, { since: held?.revision });
    const rest = next === null ? [] : await api.getAll<Item>(`/${list}`, { cursor: next });
    copy = { revision, items: withChanges(is_whole ? [] : (held?.items ?? []), [...items, ...rest]) };
    return copy.items;
  }

  return {
    key: list,
    topics: ['catalog'],
    isKeptFresh: true,
    fetch,
    toCached: (items): Copy<Item> => ({ revision: copy && isSameList(items, copy.items) ? copy.revision : null, items }),
    fromCached: cached => (copy ??= cached as Copy<Item>).items,
  };
}
