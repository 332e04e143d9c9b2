// A browser tab moves to a new version by reloading, which waits while anything here would be lost by it.

let holds = 0;

/** Holds a reload back until the returned function is called. */
export function holdReload(): () => void {
  holds++;
  return () => void holds--;
}

export const holdReloadDuring = <Result>(work: Promise<Result>): Promise<Result> => work.finally(holdReload());

export const isReloadHeld = (): boolean => holds > 0;
