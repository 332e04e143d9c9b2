import { failedWith, mayWorkLater, NotSavedError, UnknownOutcomeError } from '../../utils/errors';

/**
 * Ends a write in one of three ways. Done: it resolves. Not done: it rejects with the server's error or a `NotSavedError`.
 * Not known: it rejects with an `UnknownOutcomeError`.
 *
 * `wasSaved` is called when no reply came. It asks the server, updates the store, and says whether the write's effect is there.
 */
export async function settleWrite(write: Promise<unknown>, wasSaved: () => Promise<boolean>): Promise<void> {
  async function check(): Promise<void> {
    const isSaved = await wasSaved().catch((error: unknown) => {
      throw mayWorkLater(error) ? new UnknownOutcomeError(check) : error;
    });
    if (!isSaved) throw new NotSavedError();
  }

  try {
    await write;
  } catch (error) {
    if (!failedWith(error, 'no_answer')) throw error;
    await check();
  }
}
