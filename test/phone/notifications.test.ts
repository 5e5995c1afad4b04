import { NativeModules } from 'react-native';

import { createNotifications } from '../../native/notifications';
import { setPlatform } from './support/platform';

test.each([
  ['ios', '18.0', 'R&D <b>'],
  ['android', 34, 'R&amp;D &lt;b>'],
])(
  'on %s, markup in a session title stays text',
  async (os, version, expectedBody) => {
    setPlatform(os, version);

    await createNotifications().show({
      id: 'session-1',
      title: 'Present',
      body: 'R&D <b>',
    });

    expect(
      NativeModules.NotifeeApiModule.displayNotification,
    ).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'session-1', body: expectedBody }),
    );
  },
);
