// The dev entry point: the counterpart of index.js, run in each phone's iframe.

import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import App from '../../src/App';
import type { Device } from '../../src/device/device';
import type { RoomPhone } from '../room/room-phone';
import { createAuthPersistence } from '../stand-ins/auth-persistence';
import { browserPasskeys } from './browser-passkeys';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserSkeleton } from './BrowserSkeleton';
import './phone.css';

function launchDevice(phone: RoomPhone): Device {
  // Reloading the iframe ends the previous launch.
  phone.kill();
  const headlessDevice = phone.launch();
  return {
    ...headlessDevice,
    firebase: {
      ...phone.getFirebaseSettings(headlessDevice),
      // Auth rejects a class that was defined in the parent window's realm.
      authPersistence: createAuthPersistence(headlessDevice.storage),
    },
    passkeys: browserPasskeys,
    views: { DateTimePicker: BrowserDateTimePicker, Skeleton: BrowserSkeleton },
    copyText(text) {
      navigator.clipboard.writeText(text).catch(console.warn);
    },
    hideSplash: () => phone.appState.set('running'),
  };
}

const device = launchDevice(window.parent.room.getPhone(window.name));

AppRegistry.registerComponent(appName, () => () => <App device={device} />);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
