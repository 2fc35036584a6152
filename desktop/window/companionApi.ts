import { createStore } from 'zustand/vanilla';

import type { CompanionStatus, DirectoryValidation } from '../companion/CompanionStatus';

interface WindowState {
  status: CompanionStatus | null;
  isDisconnected: boolean;
  hasActionFailed: boolean;
}

export const windowStore = createStore<WindowState>(() => ({
  status: null,
  isDisconnected: false,
  hasActionFailed: false,
}));

/** `relativeUrl` resolves against the page's URL, which holds the token. */
async function sendRequest(relativeUrl: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(relativeUrl, init);
  if (!response.ok) throw new Error(`Request for ${relativeUrl} failed with status ${response.status}`);
  return response;
}

export async function refreshStatus(): Promise<void> {
  try {
    const response = await sendRequest('status');
    windowStore.setState({ status: (await response.json()) as CompanionStatus, isDisconnected: false });
  } catch {
    windowStore.setState({ isDisconnected: true });
  }
}

/** Resolves to null when the action fails, which the window reports. */
async function sendAction(relativeUrl: string, init: RequestInit): Promise<Response | null> {
  const response = await sendRequest(relativeUrl, init).catch(() => null);
  windowStore.setState({ hasActionFailed: response === null });
  await refreshStatus();
  return response;
}

export async function renewPairingCode(): Promise<void> {
  await sendAction('pairing-code', { method: 'POST' });
}

export async function removeDevice(deviceId: string): Promise<void> {
  await sendAction(`devices/${encodeURIComponent(deviceId)}`, { method: 'DELETE' });
}

export async function setSyncedDirectory(input: string): Promise<DirectoryValidation | null> {
  const response = await sendAction('synced-directory', { method: 'PUT', body: input });
  return response && ((await response.json()) as DirectoryValidation);
}
