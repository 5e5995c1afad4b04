import {
  BleErrorCode,
  ScanMode,
  type BleError,
  type BleManager,
  type Device as ScanReport,
  type ScanOptions,
} from 'react-native-ble-plx';

import type { ScanFailure, ScanListener, ServiceUuid } from '../mesh/radio';
import { logRejection } from './log-rejection';

// Android defaults to low power; iOS defaults to one report per advertiser.
const SCAN_OPTIONS: ScanOptions = {
  scanMode: ScanMode.LowLatency,
  allowDuplicates: true,
};

// ble-plx expands 16-bit and 32-bit UUIDs with the Bluetooth base UUID.
const BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';

export interface BleScanner {
  startScan(listener: ScanListener): void;
  stopScan(): void;
  /** Stops the current scan, if any, and reports `failure` to its listener. */
  abortScan(failure: ScanFailure): void;
}

function get128BitUuids(report: ScanReport): ServiceUuid[] {
  return (report.serviceUUIDs ?? []).filter(
    uuid => !uuid.endsWith(BASE_UUID_SUFFIX),
  );
}

function getScanFailure(error: BleError): ScanFailure {
  // Android's limit of five scan starts in 30 s has no error code of its own.
  return error.errorCode === BleErrorCode.ScanStartFailed
    ? 'throttled'
    : 'unavailable';
}

export function createBleScanner(manager: BleManager): BleScanner {
  let currentListener: ScanListener | null = null;

  function handleScanEvent(error: BleError | null, report: ScanReport | null) {
    if (error) {
      abortScan(getScanFailure(error));
    } else if (report) {
      for (const uuid of get128BitUuids(report)) {
        currentListener?.onUuid(uuid, report.rssi);
      }
    }
  }

  function startScan(listener: ScanListener) {
    const isScanning = currentListener !== null;
    currentListener = listener;
    // A second `startDeviceScan` leaks the first scan and its event listener.
    if (!isScanning) {
      // No UUID filter: filters match exact UUIDs, and every frame differs.
      manager
        .startDeviceScan(null, SCAN_OPTIONS, handleScanEvent)
        .catch(() => abortScan('unavailable'));
    }
  }

  function stopScan() {
    if (currentListener) {
      currentListener = null;
      logRejection('BleManager.stopDeviceScan', manager.stopDeviceScan());
    }
  }

  function abortScan(failure: ScanFailure) {
    const listener = currentListener;
    stopScan();
    listener?.onFailure(failure);
  }

  return { startScan, stopScan, abortScan };
}
