import { callSchema, type Call, type CallEvents } from '@ppc/core/contract/calls';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '@/lib/serverUrl';

const BACK_OFF = { reconnectionDelay: 1000, reconnectionDelayMax: 30_000 };

/** Hears `call:update` until the returned function is called. */
export function listenToCalls(
  auth: { token: string; workspaceId: string | null },
  onCall: (call: Call) => void,
): () => void {
  // WebSocket alone, so that several servers need no sticky sessions.
  const options = { auth, transports: ['websocket'], forceNew: true, ...BACK_OFF };
  const socket: Socket<CallEvents> = io(SERVER_URL, options);
  socket.on('call:update', (call) => onCall(callSchema.parse(call)));

  // The library retries a lost connection, but not one that the server refused or ended.
  const retry = setInterval(() => {
    if (!socket.active) socket.connect();
  }, BACK_OFF.reconnectionDelayMax);

  return () => {
    clearInterval(retry);
    socket.disconnect();
  };
}
