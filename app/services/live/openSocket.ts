// React Native's WebSocket takes headers as a third argument, which the DOM's types do not know.
const NativeSocket = WebSocket as unknown as new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> }
) => WebSocket;

export const openSocket = (url: string, token: string): WebSocket =>
  new NativeSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
