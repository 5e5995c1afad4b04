import type { RoomPhone } from '../room-phone';
import { useObservable } from './useObservable';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

export function PhoneSwitches({ phone }: { phone: RoomPhone }) {
  const isBluetoothOn = useObservable(phone.isBluetoothOn);
  const permission = useObservable(phone.permissions.bluetoothStatus);
  const internet = useObservable(phone.internet);
  const isForeground = useObservable(phone.isForeground);

  return (
    <div className="switches">
      <Switch
        label="Bluetooth"
        isOn={isBluetoothOn}
        onChange={isOn => phone.setBluetooth(isOn)}
      />
      <Switch
        label="Permission"
        isOn={permission === 'granted'}
        onChange={isOn => phone.setPermission(isOn)}
      />
      <Switch
        label="Internet"
        isOn={internet === 'online'}
        onChange={isOn => phone.setInternet(isOn ? 'online' : 'offline')}
      />
      <Switch
        label="Foreground"
        isOn={isForeground}
        onChange={isOn => phone.setForeground(isOn)}
      />
    </div>
  );
}
