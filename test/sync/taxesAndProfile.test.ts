import { getAdminFirestore } from '../support/emulator';
import { closeDevices, createDevice, openDevice, openDeviceWithProduct } from './support/devices';
import { waitUntil } from './support/waitUntil';

afterEach(closeDevices);

const VAT = { name: 'VAT', ratePct: 9.975, isActive: true, isDefault: true };
const getTaxes = (device) => device.session.taxes.getState();
const getProfile = (device) => device.session.profile.getState();

async function openDeviceWithTax() {
  const device = await openDevice();
  await getTaxes(device).saveTax(VAT);
  return { device, tax: getTaxes(device).taxes[0] };
}

describe('taxes', () => {
  it('are readable after an offline restart', async () => {
    const { device } = await openDeviceWithTax();
    device.setConnected(false);

    await device.restart();

    expect(getTaxes(device)).toMatchObject({ status: 'ready', taxes: [VAT] });
  });

  it('cannot be saved offline', async () => {
    const device = await openDevice();
    device.setConnected(false);

    await expect(getTaxes(device).saveTax(VAT)).rejects.toMatchObject({ code: 'offline' });
  });

  it('free their name when renamed', async () => {
    const { device, tax } = await openDeviceWithTax();

    await getTaxes(device).saveTax({ ...VAT, name: 'Old VAT' }, tax.id);
    await getTaxes(device).saveTax(VAT);

    expect(getTaxes(device).taxes.map(({ name }) => name)).toEqual(['Old VAT', 'VAT']);
  });

  it('free their name when deleted', async () => {
    const { device, tax } = await openDeviceWithTax();

    await getTaxes(device).deleteTax(tax.id);
    await getTaxes(device).saveTax({ ...VAT, ratePct: 5 });

    expect(getTaxes(device).taxes).toMatchObject([{ name: 'VAT', ratePct: 5 }]);
  });
});

describe('the profile', () => {
  it("is created with the device's currency and 10 snaps", async () => {
    const device = await openDevice();

    expect(getProfile(device).profile).toMatchObject({ currency: 'EUR', snapsBalance: 10 });
  });

  it('cannot be created without the server', async () => {
    const device = createDevice();
    device.functionsProxy.setMode('refuse');

    await expect(device.launch()).rejects.toMatchObject({ name: 'AppError', code: 'offline' });
  });

  it("keeps the server's last snaps balance for an offline restart", async () => {
    const device = await openDevice();
    await getAdminFirestore().doc(`profiles/${device.uid}`).update({ snapsBalance: 2 });
    await waitUntil(() => getProfile(device).profile.snapsBalance === 2);
    device.firestoreProxy.setMode('refuse');

    await device.restart();

    expect(getProfile(device).profile.snapsBalance).toBe(2);
  });

  it('takes a currency with the same exponent', async () => {
    const { device } = await openDeviceWithProduct();
    const input = { name: 'Sam', businessName: 'Corner Shop', currency: 'USD' };

    await getProfile(device).updateProfile(input);

    expect(getProfile(device).profile).toMatchObject(input);
  });

  it('refuses a currency with another exponent while products exist', async () => {
    const { device } = await openDeviceWithProduct();

    await expect(
      getProfile(device).updateProfile({ name: '', businessName: '', currency: 'JPY' }),
    ).rejects.toMatchObject({ code: 'currency_exponent_differs' });
  });
});
