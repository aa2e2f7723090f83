import { ConnectionMonitor } from './ConnectionMonitor';

let isOnline;
let reconnect;
let monitor;

beforeEach(() => {
  jest.useFakeTimers();
  isOnline = true;
  reconnect = jest.fn(async () => undefined);
  monitor = new ConnectionMonitor(reconnect, (value) => (isOnline = value));
});
afterEach(() => jest.useRealTimers());

it('goes offline as soon as the link is lost', () => {
  monitor.setLink(false);

  expect(isOnline).toBe(false);
});

it('stays online through a brief loss of contact', () => {
  monitor.setContact(false);
  jest.advanceTimersByTime(1_000);
  expect(isOnline).toBe(true);

  monitor.setContact(true);
  jest.advanceTimersByTime(60_000);
  expect(isOnline).toBe(true);
});

it('goes offline when the server stays out of contact', () => {
  monitor.setContact(false);
  jest.advanceTimersByTime(2_000);

  expect(isOnline).toBe(false);
});

it('reconnects at intervals until it has contact again', () => {
  monitor.setContact(false);
  jest.advanceTimersByTime(30_000);
  monitor.setContact(true);
  jest.advanceTimersByTime(60_000);

  expect(reconnect).toHaveBeenCalledTimes(3);
});

it('does not reconnect until the link returns', () => {
  monitor.setLink(false);
  monitor.setContact(false);
  jest.advanceTimersByTime(60_000);
  expect(reconnect).not.toHaveBeenCalled();

  monitor.setLink(true);
  expect(reconnect).toHaveBeenCalledTimes(1);
});

it('replaces a connection on which a request failed', () => {
  monitor.handleRequestFailure();

  expect(reconnect).toHaveBeenCalledTimes(1);
});

it('leaves no timer once stopped', () => {
  monitor.setContact(false);

  monitor.stop();

  expect(jest.getTimerCount()).toBe(0);
});
