import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';

import type { Device } from '../../services/device/Device';

export function getToday(device: Device): string {
  return lightFormat(device.getTime(), 'yyyy-MM-dd');
}

/** Reports the date at local midnight, and on each resume because a suspended app runs no timer. */
export function subscribeToToday(device: Device, listener: (today: string) => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleReport(): void {
    const time = device.getTime();
    timer = setTimeout(reportToday, startOfDay(addDays(time, 1)).getTime() - time);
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
