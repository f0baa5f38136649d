import type { Device } from '../device/device';

/** What the entry point hands to the app. */
export interface Runtime {
  apiUrl: string;
  device: Device;
}

let current: Runtime | undefined;

export function setRuntime(next: Runtime): void {
  if (!next.apiUrl) throw new Error('API_URL is not set. See app/.env.example.');
  current = next;
}

export function runtime(): Runtime {
  if (!current) throw new Error('startApp has not been called.');
  return current;
}

export function device(): Device {
  return runtime().device;
}
