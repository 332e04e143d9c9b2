import { createProofStore, type KeptProof, type PendingProof } from '../../stores/proofStore';
import type { Job } from '../../stores/riderStore';
import { failedWith, errorText, logIfUnexpected } from '../../utils/errors';
import { log } from '../../utils/log';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { PhotoSource } from '../photos/photoParts';
import type { PhotoService } from '../photos/PhotoService';
import type { RiderService } from './RiderService';

/** The assignment that the camera was opened for. */
type PhotoRequest = Omit<KeptProof, 'photo' | 'url'>;

const PROOFS = 'proofs/';
const REQUEST = 'photo-request';

/** The server removes an upload that stays unattached. */
const isUploadGone = (error: unknown): boolean => failedWith(error, 'invalid', 'not_found');

/**
 * Confirms deliveries, and carries their photos. The two travel apart, so that a photo never holds up a confirmation,
 * and the photo is attached when both have arrived.
 */
export class ProofService implements LiveService {
  readonly store = createProofStore();
  private unsubscribe?: () => void;

  constructor(
    private readonly parts: Pick<ChannelParts, 'live' | 'unsent' | 'toasts'>,
    private readonly rider: RiderService,
    private readonly photos: PhotoService
  ) {}

  async start(): Promise<void> {
    const { live, unsent, toasts } = this.parts;
    for (const kept of await unsent.readAll<KeptProof>(PROOFS)) this.show({ ...kept, stage: kept.url ? 'uploaded' : 'unsent' });
    this.unsubscribe = this.rider.store.subscribe(() => this.pending.forEach(proof => this.advance(proof.assignmentId)));
    // A photo may have outlived its day's list.
    live.on('resync', () => this.pending.forEach(proof => void this.rider.lookUp(proof.orderId).catch(logIfUnexpected)));
    const request = await unsent.read<PhotoRequest>(REQUEST);
    if (request) this.keepPhoto(request, () => this.photos.recover()).catch(error => toasts.show(errorText(error)));
  }

  stop(): void {
    this.unsubscribe?.();
  }

  async deliver(job: Job): Promise<void> {
    const url = this.proofOf(job.id)?.url ?? undefined;
    await this.rider.step(job, { status: 'delivered', proof_photo_url: url }).catch(error => {
      if (url && isUploadGone(error)) return this.rider.step(job, { status: 'delivered' });
      throw error;
    });
    // The line works, so a photo that was taken while it did not gets its turn.
    if (this.proofOf(job.id)?.stage === 'unsent') void this.send(job.id);
  }

  /** Resolves once the photo is kept. It replaces an earlier one, and starts to upload. */
  async take(job: Job, source: PhotoSource): Promise<void> {
    const request = { assignmentId: job.id, orderId: job.order_id, orderNumber: job.order.number };
    // Android may kill the app while the camera is open.
    await this.parts.unsent.write(REQUEST, request).catch(log.warn);
    await this.keepPhoto(request, () => this.photos.take(source));
  }

  /** Never rejects: a failure is kept with the photo. */
  async send(assignmentId: string): Promise<void> {
    const proof = this.proofOf(assignmentId);
    if (!proof || proof.stage === 'sending') return;
    const isHeld = (): boolean => this.proofOf(assignmentId)?.photo.id === proof.photo.id;
    let { url } = proof;
    this.show({ ...proof, stage: 'sending', error: undefined });
    try {
      url ??= (await this.photos.upload(proof.photo, 'proof')).url;
      if (!isHeld()) return;
      await this.save({ ...proof, url, stage: 'sending', error: undefined });
      if (!this.jobOf(assignmentId)) await this.rider.lookUp(proof.orderId);
      const job = this.jobOf(assignmentId);
      if (!isHeld()) return;
      if (job?.status === 'delivered') await this.rider.step(job, { proof_photo_url: url });
      else this.show({ ...proof, url, stage: 'uploaded', error: undefined });
      this.advance(assignmentId);
    } catch (error) {
      if (!isHeld()) return;
      const reason = failedWith(error, 'no_answer') ? undefined : errorText(error);
      await this.save({ ...proof, url: isUploadGone(error) ? null : url, stage: 'unsent', error: reason });
    }
  }

  async discard(assignmentId: string): Promise<void> {
    const proof = this.proofOf(assignmentId);
    if (!proof) return;
    this.store.setState(({ proofs: { [assignmentId]: _discarded, ...proofs } }) => ({ proofs }));
    await this.parts.unsent.remove(PROOFS + assignmentId);
    await this.photos.discard(proof.photo);
  }

  private get pending(): PendingProof[] {
    return Object.values(this.store.getState().proofs);
  }

  private proofOf(assignmentId: string): PendingProof | undefined {
    return this.store.getState().proofs[assignmentId];
  }

  private jobOf(assignmentId: string): Job | undefined {
    return this.rider.store.getState().jobs[assignmentId];
  }

  private async keepPhoto(request: PhotoRequest, fetchPhoto: PhotoService['recover']): Promise<void> {
    const photo = await fetchPhoto().finally(() => this.parts.unsent.remove(REQUEST));
    if (!photo) return;
    const replaced = this.proofOf(request.assignmentId);
    const saving = this.save({ ...request, photo, url: null, stage: 'unsent' });
    void this.send(request.assignmentId);
    await saving;
    if (replaced) await this.photos.discard(replaced.photo);
  }

  /** Follows the assignment: a photo is attached once that is delivered, and dropped once it has arrived or can never be. */
  private advance(assignmentId: string): void {
    const [proof, job] = [this.proofOf(assignmentId), this.jobOf(assignmentId)];
    if (!proof || !job) return;
    if (job.status === 'released' || (proof.url && job.proof_photo_url === proof.url)) this.discard(assignmentId).catch(logIfUnexpected);
    else if (job.status === 'delivered' && proof.stage === 'uploaded') void this.send(assignmentId);
  }

  /** On a full device the photo is still sent, though it would not outlast a restart. */
  private save(proof: PendingProof): Promise<void> {
    const { stage: _stage, error: _error, ...kept } = proof;
    this.show(proof);
    return this.parts.unsent.write(PROOFS + proof.assignmentId, kept).catch(log.warn);
  }

  private show(proof: PendingProof): void {
    this.store.setState(({ proofs }) => ({ proofs: { ...proofs, [proof.assignmentId]: proof } }));
  }
}
