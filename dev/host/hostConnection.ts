import { create } from 'zustand';

import type { Unsubscribe } from '../../src/services/KeyValueStore';
import { getHostStatusPath, type HostStatus } from './HostStatus';
import type { HostEvent, HostRequest } from './protocol';

const HOST_PORT = String(process.env.EXPO_PUBLIC_KEYBOARD_HOST_PORT);
const STATUS_POLL_INTERVAL_MS = 500;

interface PendingRequest {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

export const useHost = create<{ status: HostStatus; isBusy: boolean }>(() => ({
  status: { state: 'starting' },
  isBusy: false,
}));

const eventListeners = new Set<(event: HostEvent) => void>();
const pendingRequests = new Map<number, PendingRequest>();
let nextRequestId = 0;
let connection: Promise<WebSocket>;

export function addHostListener<Type extends HostEvent['type']>(
  type: Type,
  listener: (event: HostEvent & { type: Type }) => void,
): Unsubscribe {
  const forwardEvent = (event: HostEvent): void => {
    if (event.type === type) listener(event as HostEvent & { type: Type });
  };
  eventListeners.add(forwardEvent);
  return () => eventListeners.delete(forwardEvent);
}

function sendRequest(socket: WebSocket, request: HostRequest): Promise<unknown> {
  return new Promise((resolve, reject) => {
    if (socket.readyState !== WebSocket.OPEN) throw new Error(`Cannot send "${request.type}": the socket is closed`);
    const requestId = nextRequestId++;
    pendingRequests.set(requestId, { resolve, reject });
    useHost.setState({ isBusy: true });
    socket.send(JSON.stringify({ requestId, request }));
  });
}

/** Waits for a host that is starting, and rejects when it has failed. Requests keep their order. */
export async function callHost<Result>(request: HostRequest): Promise<Result> {
  return sendRequest(await connection, request) as Promise<Result>;
}

/** Sends a request that has no result. `useHost` reports a connection failure. */
export function notifyHost(request: HostRequest): void {
  callHost(request).catch(() => undefined);
}

addHostListener('response', ({ requestId, result, error }) => {
  const pendingRequest = pendingRequests.get(requestId);
  pendingRequests.delete(requestId);
  useHost.setState({ isBusy: pendingRequests.size > 0 });
  if (error === null) pendingRequest?.resolve(result);
  else pendingRequest?.reject(new Error(error));
});

function reportFailure(error: Error): void {
  useHost.setState({ status: { state: 'failed', reason: error.message }, isBusy: false });
  pendingRequests.forEach((pendingRequest) => pendingRequest.reject(error));
}

async function waitForHostStart(): Promise<void> {
  for (;;) {
    const response = await fetch(getHostStatusPath(HOST_PORT), { cache: 'no-store' });
    const status = (await response.json()) as HostStatus;
    if (status.state === 'ready') return;
    if (status.state === 'failed') throw new Error(status.reason);
    await new Promise((resolve) => setTimeout(resolve, STATUS_POLL_INTERVAL_MS));
  }
}

async function openSocket(connectRequest: HostRequest): Promise<WebSocket> {
  await waitForHostStart();
  const socket = new WebSocket(`ws://127.0.0.1:${HOST_PORT}`);
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const event = JSON.parse(data) as HostEvent;
    eventListeners.forEach((listener) => listener(event));
  };
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () => reject(new Error(`Port ${HOST_PORT} refused the connection from ${location.origin}.`));
  });
  socket.onclose = ({ reason }) => reportFailure(new Error(reason || 'The connection to the host closed.'));
  await sendRequest(socket, connectRequest);
  useHost.setState({ status: { state: 'ready' } });
  return socket;
}

/** Must precede every other call of this module. */
export function openConnection(connectRequest: HostRequest): void {
  connection = openSocket(connectRequest);
  connection.catch(reportFailure);
}
