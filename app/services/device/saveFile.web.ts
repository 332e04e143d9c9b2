import { MINUTE_MS } from '@merchant-delivery/domain/time';

/** Downloads it. */
export async function saveFile(name: string, mimeType: string, content: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // A browser may first ask where to save it.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
