import { getLocalDate } from '@snaptill/domain';

import type { Device } from '../../services/device/Device';
import { getUtcOffsetMinutes } from '../../services/device/getUtcOffsetMinutes';

export function getToday(device: Device): string {
  const time = device.getTime();
  return getLocalDate(time, getUtcOffsetMinutes(time));
}

/** Reports the date at local midnight, and on each resume because a suspended app runs no timer. */
export function subscribeToToday(device: Device, listener: (today: string) => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleReport(): void {
    const time = device.getTime();
    const nextMidnight = new Date(time).setHours(24, 0, 0, 0);
    timer = setTimeout(reportToday, nextMidnight - time);
  }

  function reportToday(): void {
    clearTimeout(timer);
    scheduleReport();
    listener(getToday(device));
  }

  scheduleReport();
  const unsubscribe = device.subscribeToForeground(reportToday);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
