import functionsPackage from '../../../functions/package.json';
import lockfile from '../../../package-lock.json';

test.each(Object.entries(functionsPackage.dependencies))(
  'the deployed %s is the version that the tests run',
  (name, version) => {
    expect(lockfile.packages[`node_modules/${name}`].version).toBe(version);
  },
);
