import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { log } from '../utils/log';
import { Pending } from './Pending';

export type LazyScreen<Props = object> = ComponentType<Props> & { preload: () => Promise<unknown> };

/**
 * A screen, or a part of one, whose code loads on first use. `React.lazy` would keep a failed load for good, and would show
 * its fallback for 300 ms even when the code is there already.
 */
export function lazyScreen<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>): LazyScreen<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<unknown> => (Loaded ??= (await load()).default);

  function Screen(props: Props): ReactElement {
    const [state, setState] = useState<'loading' | 'failed' | 'loaded'>(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      if (state !== 'loading') return;
      preload().then(
        () => setState('loaded'),
        error => {
          log.warn(error);
          setState('failed');
        }
      );
    }, [state]);
    return Loaded ? <Loaded {...props} /> : <Pending error={state === 'failed'} onRetry={() => setState('loading')} />;
  }

  return Object.assign(Screen, { preload });
}
