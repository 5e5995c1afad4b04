import { useMemo, type PropsWithChildren } from 'react';
import type { Device } from '../../device/device';
import { DeviceContext } from '../../hooks/useDevice';
import { TimeFormatContext } from '../../hooks/useTimeFormat';
import { createTimeFormat } from '../../i18n/time-format';

interface DeviceProviderProps extends PropsWithChildren {
  device: Device;
}

export function DeviceProvider({ device, children }: DeviceProviderProps) {
  const timeFormat = useMemo(
    () =>
      createTimeFormat({
        getWallTime: () => device.clock.getWallTime(),
        getTimeZone: () => device.getTimeZone(),
      }),
    [device],
  );
  return (
    <DeviceContext value={device}>
      <TimeFormatContext value={timeFormat}>{children}</TimeFormatContext>
    </DeviceContext>
  );
}
