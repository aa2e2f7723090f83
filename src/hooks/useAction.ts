import { useRef, useState } from 'react';

export interface Action<Parameters extends unknown[]> {
  /** Starts the action, unless it is already running. Never rejects. */
  run(...parameters: Parameters): Promise<void>;
  isBusy: boolean;
  /** What the last run threw. */
  error: unknown;
}

/** Tracks an asynchronous action behind a button. A double tap runs it once. */
export function useAction<Parameters extends unknown[]>(
  perform: (...parameters: Parameters) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Parameters> {
  const isRunningRef = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; error: unknown }>({
    isBusy: false,
    error: undefined,
  });

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isBusy: true, error: undefined });
    try {
      await perform(...parameters);
      setState({ isBusy: false, error: undefined });
    } catch (error) {
      setState({ isBusy: false, error });
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run };
}
