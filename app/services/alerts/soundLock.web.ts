export function watchSoundLock(listener: (isLocked: boolean) => void): void {
  const report = (): void => listener(navigator.userActivation?.hasBeenActive === false);
  report();
  // On `click`, not on the press: the banner that goes away would move what is under the finger.
  for (const event of ['click', 'keyup']) window.addEventListener(event, () => setTimeout(report), { capture: true });
}
