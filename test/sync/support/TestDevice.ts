import '../../../dev/stack/setUpEnvironment';

import { randomUUID } from 'node:crypto';

import { findProducts, getProduct, type Product, type ProductInput } from '@snaptill/domain';

import { currentStack } from '../../../dev/stack/currentStack';
import type { AppServices } from '../../../src/services/AppServices';
import type { Device } from '../../../src/services/device/Device';
import { createSyncSession } from '../../../src/stores/sync/createSyncSession';
import type { Notice, SyncSession } from '../../../src/stores/sync/SyncSession';
import { EmulatorProxy } from './EmulatorProxy';
import { closeFirebaseClient, openFirebaseClient } from './firebaseClients';
import { MemoryStorage } from './MemoryStorage';
import { waitUntil } from './waitUntil';

/** One phone: its storage, clock and network, and the real sync session on the emulators. */
export class TestDevice {
  session!: SyncSession;
  storage = new MemoryStorage();
  notices: Notice[] = [];
  clockSkewMs = 0;
  readonly firestoreProxy = new EmulatorProxy(currentStack.ports.firestore);
  readonly functionsProxy = new EmulatorProxy(currentStack.ports.functions);

  private proxyPorts?: { firestore: number; functions: number };
  private isConnected = true;
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();
  private readonly foregroundListeners = new Set<() => void>();
  private cleanUps: (() => unknown)[] = [];

  /** The default `uid` is a new seller's. */
  constructor(public uid: string = randomUUID()) {}

  /** Starts the app with a new Firebase client and what is in `storage`. */
  async launch(createSession = createSyncSession): Promise<this> {
    this.proxyPorts ??= {
      firestore: await this.firestoreProxy.listen(),
      functions: await this.functionsProxy.listen(),
    };
    const firebase = await openFirebaseClient(this.uid, this.proxyPorts);
    this.cleanUps.push(() => closeFirebaseClient(firebase));
    const services = { firebase, storage: this.storage, device: this.createDevice() };
    this.session = await createSession({
      uid: this.uid,
      services: services as Partial<AppServices> as AppServices,
      notify: (notice) => this.notices.push(notice),
      onDispose: (cleanUp) => this.cleanUps.unshift(cleanUp),
    });
    return this;
  }

  /** Ends the app without letting it store anything more. */
  async kill(): Promise<void> {
    await Promise.all(this.cleanUps.splice(0).map((cleanUp) => cleanUp()));
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.launch();
  }

  async close(): Promise<void> {
    await this.kill();
    this.firestoreProxy.close();
    this.functionsProxy.close();
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    for (const listener of this.networkListeners) listener(isConnected);
  }

  enterForeground(): void {
    for (const listener of this.foregroundListeners) listener();
  }

  /** Waits for the first sync, the taxes and an empty outbox. */
  async waitUntilSynced(): Promise<this> {
    await waitUntil(
      () =>
        this.catalog.firstSync.status === 'ready' &&
        this.session.taxes.getState().status === 'ready' &&
        this.connection.pendingCount === 0,
    );
    return this;
  }

  get catalog() {
    return this.session.catalog.getState();
  }

  get connection() {
    return this.session.connection.getState();
  }

  get cashSales() {
    return this.session.cashSales.getState();
  }

  getProduct(productId: string): Product | undefined {
    return getProduct(this.catalog.index, productId);
  }

  listProducts(): readonly Product[] {
    return findProducts(this.catalog.index, '');
  }

  addProduct(fields: Partial<ProductInput> = {}): Promise<Product> {
    const input = { name: 'Oat Milk', priceMinor: 250, stock: 10, taxIds: [], ...fields };
    return this.catalog.saveProduct({ input });
  }

  editProduct(productId: string, fields: Partial<ProductInput>): Promise<Product> {
    const original = this.getProduct(productId)!;
    return this.catalog.saveProduct({ original, input: { ...original, ...fields } });
  }

  private createDevice(): Device {
    return {
      locale: 'en-GB',
      regionCurrency: 'EUR',
      createId: randomUUID,
      getTime: () => Date.now() + this.clockSkewMs,
      subscribeToNetwork: (listener) => {
        this.networkListeners.add(listener);
        listener(this.isConnected);
        return () => this.networkListeners.delete(listener);
      },
      subscribeToForeground: (listener) => {
        this.foregroundListeners.add(listener);
        return () => this.foregroundListeners.delete(listener);
      },
      openSettings: async () => undefined,
    };
  }
}
