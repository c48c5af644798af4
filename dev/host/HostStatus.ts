export type HostStatus = { state: 'starting' | 'ready' } | { state: 'failed'; reason: string };

/** The URL path of the JSON `HostStatus` that `npm run dev` writes under dev/public. */
export function getHostStatusPath(hostPort: string): string {
  return `/host-status/${hostPort}.json`;
}
