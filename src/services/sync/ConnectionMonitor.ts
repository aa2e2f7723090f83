/** How long the server may be out of contact before the app reports it. Hides a brief restart. */
const GRACE_PERIOD_MS = 2_000;
/** Longer than the 10 s that the SDK gives a connection attempt. */
const RECONNECT_INTERVAL_MS = 15_000;

/** Combines the network link and contact with the server. Both are assumed until disproved. */
export class ConnectionMonitor {
  private hasLink = true;
  private isReachable = true;
  private isStopped = false;
  private graceTimer?: ReturnType<typeof setTimeout>;
  private reconnectTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly reconnectServer: () => Promise<void>,
    private readonly onChange: (isOnline: boolean) => void,
  ) {}

  setLink(hasLink: boolean): void {
    if (hasLink === this.hasLink) return;
    this.hasLink = hasLink;
    this.publish();
    this.reconnectIfOutOfContact();
  }

  setContact(isInContact: boolean): void {
    if (isInContact) {
      this.clearTimers();
      this.isReachable = true;
      this.publish();
    } else if (!this.isOutOfContact() && !this.isStopped) {
      this.reconnectTimer = setInterval(() => this.reconnect(), RECONNECT_INTERVAL_MS);
      this.graceTimer = setTimeout(() => {
        this.isReachable = false;
        this.publish();
      }, GRACE_PERIOD_MS);
      // The SDK's own backoff can be a minute long.
      this.reconnect();
    }
  }

  /** A stalled connection looks healthy to the SDK, so a failed request tests it with a new one. */
  handleRequestFailure(): void {
    if (!this.isOutOfContact()) this.reconnect();
  }

  reconnectIfOutOfContact(): void {
    if (this.isOutOfContact()) this.reconnect();
  }

  stop(): void {
    this.isStopped = true;
    this.clearTimers();
  }

  private isOutOfContact(): boolean {
    return this.reconnectTimer !== undefined;
  }

  private reconnect(): void {
    // A failure leaves the server out of contact, and the interval tries again.
    if (this.hasLink && !this.isStopped) this.reconnectServer().catch(() => undefined);
  }

  private clearTimers(): void {
    clearTimeout(this.graceTimer);
    clearInterval(this.reconnectTimer);
    this.reconnectTimer = undefined;
  }

  private publish(): void {
    if (!this.isStopped) this.onChange(this.hasLink && this.isReachable);
  }
}
