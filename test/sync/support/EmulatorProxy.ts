import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { currentStack } from '../../../dev/stack/currentStack';

/** `drop_responses` delivers a request and then closes the connection; `stall` sends nothing. */
export type ProxyMode = 'forward' | 'refuse' | 'drop_responses' | 'stall';

/** A TCP proxy between one test device and a local emulator, for network faults. */
export class EmulatorProxy {
  /** What the emulator has sent since `startRecording`. */
  responses?: Buffer[];

  private mode: ProxyMode = 'forward';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) => this.accept(client));

  constructor(private readonly emulatorPort: number) {}

  /** Returns the proxy's port. */
  async listen(): Promise<number> {
    await once(this.server.listen(0, currentStack.host), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  setMode(mode: ProxyMode): void {
    if (mode === 'refuse' || this.mode === 'stall') this.closeSockets();
    this.mode = mode;
  }

  /** Closes the open connections, on which responses to an earlier launch may still arrive. */
  startRecording(): void {
    this.closeSockets();
    this.responses = [];
  }

  close(): void {
    this.closeSockets();
    this.server.close();
  }

  private accept(client: Socket): void {
    if (this.mode === 'refuse') return void client.destroy();
    const emulator = connect({ port: this.emulatorPort, host: currentStack.host, noDelay: true });
    for (const socket of [client, emulator]) {
      this.sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        this.sockets.delete(socket);
        client.destroySoon();
        emulator.destroySoon();
      });
    }
    client.on('data', (data) => {
      if (this.mode !== 'stall') emulator.write(data);
    });
    emulator.on('data', (data) => {
      this.responses?.push(data);
      if (this.mode === 'drop_responses') client.destroy();
      if (this.mode === 'forward') client.write(data);
    });
  }

  private closeSockets(): void {
    for (const socket of this.sockets) socket.destroy();
  }
}
