export const hasBeenTapped = (): boolean => navigator.userActivation?.hasBeenActive === true;

export function onTap(listener: () => void): () => void {
  const stop = new AbortController();
  // On `click`, not on the press: a banner that goes away would move what is under the finger.
  for (const event of ['click', 'keyup']) window.addEventListener(event, listener, { capture: true, signal: stop.signal });
  return () => stop.abort();
}
