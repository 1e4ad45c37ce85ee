import { io } from 'socket.io-client';

import { getApiOrigin } from '@/lib/api/base-url';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/** The server's events carry no data: each one means that the device should fetch. */
type LiveEvent = 'connect' | 'disconnect' | 'recordsChanged' | 'workspaceChanged' | 'notificationsChanged';

/** Keeps a socket connected until the returned function is called. */
export function connectToLiveEvents(
  credentials: { token: string; workspaceId: string },
  listeners: Record<LiveEvent, () => unknown>,
): () => void {
  const socket = io(getApiOrigin(), {
    auth: credentials,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  for (const [event, listener] of Object.entries(listeners)) socket.on(event, () => listener());
  return () => void socket.off().disconnect();
}
