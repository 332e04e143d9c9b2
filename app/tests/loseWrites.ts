import { RequestError } from '../utils/errors';

/** Makes an API client lose each write's `request` or its `reply`. Change the returned settings to mend it: `lost: null`. */
export function loseWrites(api, lost, { areReadsLost = false } = {}) {
  const line = { lost, areReadsLost };
  const request = api.request.bind(api);
  api.request = async config => {
    const isRead = config.method === 'GET';
    if (isRead ? !line.areReadsLost : line.lost === null) return request(config);
    if (!isRead && line.lost === 'reply') await request(config);
    throw new RequestError('no_answer');
  };
  return line;
}
