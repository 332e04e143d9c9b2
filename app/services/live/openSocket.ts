// React Native's WebSocket takes headers as a third argument, which the DOM's types do not know.
const NativeSocket = WebSocket as unknown as new (url: string, protocols: null, options: { headers: Record<string, string> }) => WebSocket;

export const openSocket = (url: string, token: string): WebSocket =>
  new NativeSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
