import { assertNoDevelopmentSources } from '../../../scripts/releaseBundle';
import { resolveProjectPath } from './support/projectFiles';

test.each(['dev/environment.ts', 'dev/logins.json', 'test/support/users.ts'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    const sourcePaths = ['index.js', sourcePath].map(resolveProjectPath);
    expect(() => assertNoDevelopmentSources(sourcePaths)).toThrow(sourcePath);
  }
);

test.each([
  'src/App.tsx',
  'device/index.ts',
  'node_modules/library/dev/index.js',
])('accepts a bundle that contains %s', (sourcePath) => {
  expect(() =>
    assertNoDevelopmentSources([resolveProjectPath(sourcePath)])
  ).not.toThrow();
});
