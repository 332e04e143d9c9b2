import { useEffect } from 'react';

export function useUnloadQuestion(shouldAsk: boolean): void {
  useEffect(() => {
    if (!shouldAsk) return undefined;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [shouldAsk]);
}
