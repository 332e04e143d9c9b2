import type { Category, Product } from '@merchant-delivery/domain/catalog';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { renameField } from '../../repositories/renameField';
import { RequestError, failedWith, errorText, mayWorkLater, logIfUnexpected } from '../../utils/errors';
import { log } from '../../utils/log';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { KeptPhoto } from '../photos/photoParts';
import type { PhotoService } from '../photos/PhotoService';
import { RecordList, withRecord } from '../shop/RecordList';
import { mergeDrafts, type CatalogDraft } from './catalogDrafts';

const DRAFT_KEY = 'catalog-drafts/';

/**
 * Products and categories. Every edit is first a draft on the device, which ends when the server confirms it.
 * One that could not be sent waits for the user's Retry: by then a price or a "sold out" may be out of date.
 */
export class CatalogService implements LiveService {
  readonly products: RecordList<Product>;
  readonly categories: RecordList<Category>;
  readonly store = createStore<{ drafts: CatalogDraft[] }>(() => ({ drafts: [] }));
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(
    private readonly parts: Pick<ChannelParts, 'api' | 'live' | 'cache' | 'unsent' | 'toasts'>,
    private readonly photos: Pick<PhotoService, 'upload' | 'discard'>
  ) {
    this.products = new RecordList(parts, 'products', { topics: ['catalog'], isKeptFresh: true });
    this.categories = new RecordList(parts, 'categories', { topics: ['catalog'], isKeptFresh: true });
  }

  async start(): Promise<void> {
    const { unsent, live } = this.parts;
    const [drafts] = await Promise.all([unsent.readAll<CatalogDraft>(DRAFT_KEY), this.products.start(), this.categories.start()]);
    for (const draft of drafts) if (!this.draftOf(draft.id)) this.show(renameField(draft, 'failure', 'error'));
    live.on('resync', () => this.offerRetry());
  }

  /** Resolves once the edit is on the server or kept as a draft. One that is neither rejects, and leaves no trace. */
  save(edit: CatalogDraft): Promise<void> {
    return this.inTurn(edit.id, async earlier => {
      const draft = mergeDrafts(earlier, edit);
      const isKept = await this.write(draft).then(
        () => true,
        () => false
      );
      try {
        await this.send(draft);
      } catch (error) {
        if (!isKept || !mayWorkLater(error)) {
          await this.restore(draft.id, earlier);
          throw error;
        }
        this.show(draft);
        this.parts.toasts.show(t('catalog.keptAsDraft'));
      }
      await this.releasePhoto(earlier?.fields.photo);
    });
  }

  async retryDrafts(): Promise<void> {
    for (const { id } of this.drafts) await this.retry(id);
    this.parts.toasts.show(t(this.drafts.length === 0 ? 'catalog.draftsSent' : 'catalog.draftsLeft'));
  }

  discardDraft(id: string): Promise<void> {
    return this.inTurn(id, async draft => {
      await this.forget(id);
      await this.releasePhoto(draft?.fields.photo);
    });
  }

  /** Frees a photo on the device, unless a draft still needs it. */
  async releasePhoto(photo: KeptPhoto | null | undefined): Promise<void> {
    if (photo && !this.drafts.some(({ fields }) => fields.photo?.id === photo.id)) await this.photos.discard(photo).catch(logIfUnexpected);
  }

  private get drafts(): CatalogDraft[] {
    return this.store.getState().drafts;
  }

  private draftOf(id: string): CatalogDraft | undefined {
    return this.drafts.find(draft => draft.id === id);
  }

  private offerRetry(): void {
    const count = this.drafts.filter(draft => !draft.isSending).length;
    const retry = { label: t('common.retry'), onPress: () => void this.retryDrafts().catch(logIfUnexpected) };
    if (count > 0) this.parts.toasts.show(t('catalog.unsent', { count }), retry);
  }

  private retry(id: string): Promise<void> {
    return this.inTurn(id, async draft => {
      if (draft) await this.send(draft).catch(error => this.show({ ...draft, error: errorText(error) }));
    });
  }

  private async send(draft: CatalogDraft): Promise<void> {
    if (this.parts.live.store.getState().status === 'offline') throw new RequestError('no_answer');
    this.show({ ...draft, isSending: true });
    const { id, action } = draft;
    const { photo, ...fields } = draft.fields;
    if (fields.category_id) await this.addCategoryFirst(fields.category_id);
    if (photo) fields.photo_url = (await this.photos.upload(photo, 'product')).url;
    const list = this[draft.list];
    await list[action](id, fields).catch((error: unknown) => {
      if (!failedWith(error, 'not_found') || !error.fields.category_id) throw error;
      // The category was deleted meanwhile, which leaves its other products without one too.
      return list[action](id, { ...fields, category_id: null });
    });
    await this.forget(id);
    await this.releasePhoto(photo);
  }

  private addCategoryFirst(id: string): Promise<void> {
    return this.inTurn(id, async draft => {
      if (draft?.action === 'add') await this.send(draft).finally(() => this.draftOf(id) && this.show(draft));
    });
  }

  /** One record's edits go out in the order they were made. Another record's do not wait for them. */
  private inTurn(id: string, work: (draft: CatalogDraft | undefined) => Promise<void>): Promise<void> {
    const turn = (this.turns.get(id) ?? Promise.resolve()).then(() => work(this.draftOf(id)));
    this.turns.set(
      id,
      turn.catch(() => {})
    );
    return turn;
  }

  private show(draft: CatalogDraft): void {
    this.store.setState({ drafts: withRecord(this.drafts, draft) });
  }

  private write(draft: CatalogDraft): Promise<void> {
    return this.parts.unsent.write(DRAFT_KEY + draft.id, draft);
  }

  private restore(id: string, earlier: CatalogDraft | undefined): Promise<void> {
    if (!earlier) return this.forget(id);
    this.show(earlier);
    return this.write(earlier).catch(log.warn);
  }

  private async forget(id: string): Promise<void> {
    this.store.setState({ drafts: this.drafts.filter(draft => draft.id !== id) });
    await this.parts.unsent.remove(DRAFT_KEY + id);
  }
}
