import { describeTarget, resolveTarget } from '../../../ops/target';

const AUTH = { FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099' };
const FIRESTORE = { FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080' };

test('a project without emulator variables is announced as live', () => {
  expect(describeTarget(resolveTarget('bank', {}))).toBe(
    'Target: LIVE Firebase project bank'
  );
});

test('the emulators are announced with their addresses', () => {
  expect(describeTarget(resolveTarget('bank', { ...AUTH, ...FIRESTORE }))).toBe(
    'Target: emulators of project bank (Firestore 127.0.0.1:8080, Auth 127.0.0.1:9099)'
  );
});

test('there is no default project', () => {
  expect(() => resolveTarget(undefined, { ...AUTH, ...FIRESTORE })).toThrow(
    'pass --project'
  );
});

test.each([
  ['only the Auth emulator', 'bank', AUTH],
  ['only the Firestore emulator', 'bank', FIRESTORE],
  ['a demo project without emulators', 'demo-bank', {}],
])('%s is refused', (_name, projectId, environment) => {
  expect(() => resolveTarget(projectId, environment)).toThrow('set both');
});
