import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Subscription } from 'react-native-ble-plx';

import { readHeartRate } from '@vena/core/tracker';

import { ApiError } from '../apiError';
import type { Strap } from './types';

const SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';
const MEASUREMENT = '00002a37-0000-1000-8000-00805f9b34fb';
const [SEARCH_MS, RETRY_MS, SILENCE_MS] = [15_000, 3000, 5000];
const NO_ACCESS = 'Switch Bluetooth on, and allow Vena to use it in Settings.';
const NOT_FOUND = 'No strap was found. Put it on, moisten its contacts and try again.';

let manager: BleManager | undefined;

/** Made at first use, since that is when iOS asks for permission. */
function getManager(): BleManager {
  return (manager ??= new BleManager());
}

async function find(): Promise<string> {
  if (Platform.OS === 'android' && Platform.Version >= 31)
    await PermissionsAndroid.requestMultiple([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  const ble = getManager();
  let watch: Subscription | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<string>((resolve, reject) => {
      const fail = (message: string): void =>
        reject(new ApiError(null, { code: 'no_strap', message }));
      timer = setTimeout(() => fail(NOT_FOUND), SEARCH_MS);
      watch = ble.onStateChange(state => {
        if (state === State.PoweredOn)
          ble
            .startDeviceScan([SERVICE], null, (_error, device) =>
              device ? resolve(device.id) : fail(NO_ACCESS)
            )
            .catch(() => fail(NO_ACCESS));
        else if (state !== State.Unknown && state !== State.Resetting) fail(NO_ACCESS);
      }, true);
    });
  } finally {
    clearTimeout(timer);
    watch?.remove();
    await ble.stopDeviceScan().catch(() => undefined);
  }
}

function listen(id: string, onRate: (rate: number | null) => void): () => void {
  const ble = getManager();
  const hangUp = (): Promise<unknown> => ble.cancelDeviceConnection(id).catch(() => undefined);
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Ends when the connection does. */
  async function receive(): Promise<void> {
    // Neither system gives up on such a connection: it completes when the strap is back in reach.
    const device = await ble.connectToDevice(id, { autoConnect: true });
    await device.discoverAllServicesAndCharacteristics();
    await new Promise<void>(resolve =>
      device.monitorCharacteristicForService(SERVICE, MEASUREMENT, (error, measurement) => {
        clearTimeout(timer);
        if (error || stopped) return resolve();
        onRate(
          readHeartRate(Uint8Array.from(atob(measurement?.value ?? ''), byte => byte.charCodeAt(0)))
        );
        timer = setTimeout(() => onRate(null), SILENCE_MS);
      })
    );
  }

  async function stayConnected(): Promise<void> {
    while (!stopped) {
      const failed = await receive().then(
        () => false,
        () => true
      );
      if (stopped) return;
      onRate(null);
      await hangUp();
      if (failed) await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  }

  void stayConnected();
  return () => {
    stopped = true;
    clearTimeout(timer);
    void hangUp();
  };
}

export const strap: Strap | null = { find, listen };
