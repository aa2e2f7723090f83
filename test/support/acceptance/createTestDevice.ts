import { randomUUID } from 'node:crypto';

import type { Device } from '../../../src/services/device/Device';

export interface TestDevice extends Device {
  isConnected: boolean;
  setConnected(isConnected: boolean): void;
  enterForeground(): void;
}

export function createTestDevice(): TestDevice {
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const foregroundListeners = new Set<() => void>();

  const device: TestDevice = {
    locale: 'en-US',
    regionCurrency: 'USD',
    isConnected: true,
    createId: randomUUID,
    getTime: () => Date.now(),
    openSettings: jest.fn(async () => undefined),
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(device.isConnected);
      return () => networkListeners.delete(listener);
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    setConnected(isConnected) {
      device.isConnected = isConnected;
      networkListeners.forEach((listener) => listener(isConnected));
    },
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
  return device;
}
