import { onLog } from 'firebase/app';

/**
 * The Firestore emulator sometimes corrupts a gRPC frame, which the SDK reads as RESOURCE_EXHAUSTED
 * and answers with a minute of backoff (https://github.com/firebase/firebase-tools/issues/8654).
 * `reconnect` runs when that happens, and replaces any function that was passed before.
 */
export function onMaximumBackoff(reconnect: () => void): void {
  onLog(({ message }) => {
    if (message.includes('Using maximum backoff delay')) reconnect();
  });
}
