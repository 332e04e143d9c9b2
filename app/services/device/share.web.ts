export const canShare: boolean = 'share' in navigator;

export async function share(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // A browser reports a sheet that the user closed as a failure.
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}
