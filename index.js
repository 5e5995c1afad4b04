// Polyfills for Hermes come first: `crypto.getRandomValues` for @noble and
// Firestore, `Intl.PluralRules` for i18next.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createPhoneDevice } from './native/phone-device';
import App from './src/App';

const device = createPhoneDevice();

function PhoneApp() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
