import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '../../utils/host';

// Left to itself, netinfo probes a Google host.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

/** Calls back when the device gains, loses or switches its network. */
export function onNetworkChange(listener: () => void): () => void {
  let known: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known !== undefined && known !== network) listener();
    known = network;
  });
}
