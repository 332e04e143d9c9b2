export const hasBeenTapped = (): boolean => true;

/** Calls back at each tap or key press in a browser, which allows some things only then. A phone app needs no such moment. */
export function onTap(_listener: () => void): () => void {
  return () => {};
}
