import { useMemo } from 'react';
import { useChannel } from '../../contexts/ServicesContext';

interface PrivateImage {
  uri: string;
  headers: Record<string, string>;
}

/** The source of an image that needs the caller's token. It is stable, since a browser fetches each new one again. */
export function usePrivateImage(path: string): PrivateImage {
  const { api } = useChannel();
  return useMemo(() => ({ uri: api.urlOf(path), headers: api.headers }), [api, path]);
}
