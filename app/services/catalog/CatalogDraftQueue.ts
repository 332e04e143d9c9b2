import { createStore } from 'zustand/vanilla';
import type { LocalRepository } from '../../repositories/LocalRepository';
import { renameField } from '../../repositories/renameField';
import { draftKey, type CatalogDraft } from './catalogDrafts';

const FOLDER = 'catalog-drafts/';

/** Holds the catalog's drafts on screen and on the device, and lets the edits to each one take turns. */
export class CatalogDraftQueue {
  /** The drafts, and after them the edits that wait for their turn. */
  readonly store = createStore<{ drafts: CatalogDraft[] }>(() => ({ drafts: [] }));
  private readonly drafts = new Map<string, CatalogDraft>();
  private readonly waitingEdits = new Set<CatalogDraft>();
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(private readonly unsent: LocalRepository) {}

  get all(): CatalogDraft[] {
    return this.store.getState().drafts;
  }

  async load(): Promise<void> {
    for (const stored of await this.unsent.readAll<CatalogDraft>(FOLDER)) {
      if (!this.find(draftKey(stored))) this.show(renameField(stored, 'failure', 'error'));
    }
  }

  find(key: string): CatalogDraft | undefined {
    return this.drafts.get(key);
  }

  /** Runs the work on one draft in order. An `edit` is shown while it waits, so that the next tap starts from it. */
  inTurn<Result>(key: string, work: (draft: CatalogDraft | undefined) => Promise<Result>, edit?: CatalogDraft): Promise<Result> {
    const shown = edit && { ...edit, isSending: true };
    if (shown) this.waitingEdits.add(shown);
    this.publish();
    const turn = (this.turns.get(key) ?? Promise.resolve()).then(() => {
      if (shown) this.waitingEdits.delete(shown);
      return work(this.find(key));
    });
    this.turns.set(
      key,
      turn.catch(() => {})
    );
    return turn;
  }

  show(draft: CatalogDraft): void {
    this.drafts.set(draftKey(draft), draft);
    this.publish();
  }

  /** Shows the draft at once. Rejects if the device cannot store it. */
  keep(draft: CatalogDraft): Promise<void> {
    const { isSending: _isSending, ...stored } = draft;
    this.show(draft);
    return this.unsent.write(FOLDER + draftKey(draft), stored);
  }

  forget(key: string): Promise<void> {
    this.drafts.delete(key);
    this.publish();
    return this.unsent.remove(FOLDER + key);
  }

  private publish(): void {
    this.store.setState({ drafts: [...this.drafts.values(), ...this.waitingEdits] });
  }
}
