// Runs after `npm run android`. Forwards the Firebase emulators' ports from
// 127.0.0.1 on every attached phone or Android emulator to this computer.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { emulators } = require('../firebase.json');

const adbPath = process.env.ANDROID_HOME
  ? path.join(process.env.ANDROID_HOME, 'platform-tools', 'adb')
  : 'adb';

const deviceSerials = execFileSync(adbPath, ['devices'], { encoding: 'utf8' })
  .split(/\r?\n/)
  .filter(line => line.endsWith('\tdevice'))
  .map(line => line.split('\t')[0]);

for (const serial of deviceSerials) {
  for (const emulatorName of ['auth', 'firestore', 'functions']) {
    const socket = `tcp:${emulators[emulatorName].port}`;
    execFileSync(adbPath, ['-s', serial, 'reverse', socket, socket]);
  }
  console.log(`Forwarded the Firebase emulator ports of ${serial}`);
}
