/** Ports and addresses of the local stacks. The dev app bundles this module: keep it free of Node APIs. */

export const PROJECT_ID = 'demo-snaptill';
export const LOOPBACK_HOST = '127.0.0.1';

/** `npm run dev` starts the `dev` stack and `npm test` the `test` stack. Both can run at once. */
export type StackName = 'dev' | 'test';

const DEV_PORTS = {
  app: 8081,
  devServer: 8082,
  signIn: 8083,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  fakeTerminal: 8091,
  fakeRecognizer: 8092,
  fakeStores: 8093,
  fakeInbox: 8094,
  fakeSmtp: 8095,
  // The Firebase CLI opens these for its own use.
  emulatorHub: 4400,
  emulatorLogging: 4500,
  firestoreWebSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};
const TEST_PORT_OFFSET = 10_000;

export type Ports = typeof DEV_PORTS;

export function getPorts(stackName: StackName): Ports {
  const offset = stackName === 'test' ? TEST_PORT_OFFSET : 0;
  const entries = Object.entries(DEV_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(entries) as Ports;
}

export interface Stack {
  name: StackName;
  host: string;
  ports: Ports;
  /** `http://host:port` for each port, without a trailing slash. */
  urls: Record<keyof Ports, string>;
}

export function getStack(name: StackName, host: string = LOOPBACK_HOST): Stack {
  const ports = getPorts(name);
  const entries = Object.entries(ports).map(([key, port]) => [key, `http://${host}:${port}`]);
  return { name, host, ports, urls: Object.fromEntries(entries) as Stack['urls'] };
}
