/** Operating system facilities. Each `subscribe…` returns the function that unsubscribes. */
export interface Device {
  /** BCP 47 tag that decides how amounts and dates are written. */
  locale: string;
  /** ISO 4217 code of the device's region: a new account's currency. */
  regionCurrency: string;
  createId(): string;
  getTime(): number;
  /** Reports whether the device has a network link. The server may still be unreachable. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  /** Reports each return of the app to the foreground. */
  subscribeToForeground(listener: () => void): () => void;
  openSettings(): Promise<void>;
}
