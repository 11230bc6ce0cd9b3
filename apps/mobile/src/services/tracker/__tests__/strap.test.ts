import { strap } from '../strap';

let mockState = 'PoweredOn';
let mockReport;
const mockDevice = {
  id: 'strap-1',
  discoverAllServicesAndCharacteristics: async () => undefined,
  monitorCharacteristicForService: jest.fn(
    (_service, _characteristic, listener) => (mockReport = listener)
  ),
};
const mockManager = {
  onStateChange: listener => (listener(mockState), { remove: jest.fn() }),
  startDeviceScan: jest.fn(async (_services, _options, listener) => listener(null, mockDevice)),
  stopDeviceScan: jest.fn(async () => undefined),
  connectToDevice: jest.fn(async () => mockDevice),
  cancelDeviceConnection: jest.fn(async () => undefined),
};
jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => mockManager),
  State: { PoweredOn: 'PoweredOn', Unknown: 'Unknown', Resetting: 'Resetting' },
}));
jest.useFakeTimers();

const send = (...bytes) => mockReport(null, { value: Buffer.from(bytes).toString('base64') });

it('finds a strap by the Heart Rate service, or says that Bluetooth is off', async () => {
  expect(await strap.find()).toBe('strap-1');
  expect(mockManager.startDeviceScan.mock.calls[0][0]).toEqual([
    expect.stringMatching(/^0000180d/),
  ]);
  expect(mockManager.stopDeviceScan).toHaveBeenCalled();
  mockState = 'PoweredOff';
  await expect(strap.find()).rejects.toThrow('Switch Bluetooth on');
});

it('reads both widths, reports a lost or silent strap, and reconnects until stopped', async () => {
  const rates = [];
  const stop = strap.listen('strap-1', rate => rates.push(rate));
  await jest.advanceTimersByTimeAsync(0);
  send(0, 150);
  send(1, 4, 1);
  mockManager.connectToDevice.mockRejectedValueOnce(new Error('out of reach'));
  mockReport(new Error('disconnected'), null);
  await jest.advanceTimersByTimeAsync(3000);
  send(0, 140);
  await jest.advanceTimersByTimeAsync(5000);
  expect(rates).toEqual([150, 260, null, null, 140, null]);

  stop();
  mockReport(new Error('cancelled'), null);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(mockManager.connectToDevice).toHaveBeenCalledTimes(3);
});
