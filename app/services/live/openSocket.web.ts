/** A browser cannot set a header on the handshake, so the token travels as a subprotocol. */
export const openSocket = (url: string, token: string): WebSocket => new WebSocket(url, ['bearer', token]);
