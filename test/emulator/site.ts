// The dev app imports this file too, so it uses nothing of Node's.

/** A `demo-` project can never reach a real one. */
export const PROJECT = { projectId: 'demo-fifthset', apiKey: 'demo', appId: 'demo', region: 'us-central1' };
export const LOOPBACK = '127.0.0.1';

const SERVICES = [
  'web',
  'auth',
  'firestore',
  'functions',
  'standIns',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
] as const;
export type Service = (typeof SERVICES)[number];

/** One running copy of everything, on ten ports in a row. The app finds the rest from the address that served it. */
export interface Site {
  host: string;
  url: string;
  ports: Record<Service, number>;
}

export function siteAt(host: string, firstPort: number): Site {
  const ports = Object.fromEntries(SERVICES.map((service, offset) => [service, firstPort + offset]));
  return { host, url: `http://${host}:${firstPort}`, ports: ports as Site['ports'] };
}

export function urlOf({ host, ports }: Site, service: Service): string {
  return `http://${host}:${ports[service]}`;
}
