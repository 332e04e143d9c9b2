export function watchSoundLock(listener: (isLocked: boolean) => void): void {
  listener(!navigator.userActivation?.hasBeenActive);
  // On `click`, not on the press: the banner that goes away would move what is under the finger.
  window.addEventListener('click', () => setTimeout(() => listener(false)), { once: true, capture: true });
}
