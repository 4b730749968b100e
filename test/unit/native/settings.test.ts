import { parseSettings } from '../../../src/native/settings';
import { findCaptures, readProjectFile } from './support/projectFiles';

const CONFIG = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_APP_ID: 'app-id',
  FIREBASE_PROJECT_ID: 'project-id',
  FIREBASE_FUNCTIONS_REGION: 'europe-west1',
  SSO_REDIRECT_URI: 'https://bank.example/sso',
};
const SETTING_NAMES = Object.keys(CONFIG);

test('maps a complete config to settings', () => {
  expect(parseSettings(CONFIG)).toEqual({
    firebaseOptions: {
      apiKey: 'api-key',
      appId: 'app-id',
      projectId: 'project-id',
    },
    functionsRegion: 'europe-west1',
    ssoRedirectUri: 'https://bank.example/sso',
  });
});

test('removes the carriage return that a CRLF file leaves in a value', () => {
  const settings = parseSettings({
    ...CONFIG,
    FIREBASE_FUNCTIONS_REGION: 'europe-west1\r',
  });
  expect(settings.functionsRegion).toBe('europe-west1');
});

test.each(SETTING_NAMES)('names %s when it is blank', (name) => {
  expect(() => parseSettings({ ...CONFIG, [name]: ' ' })).toThrow(
    `Missing settings: ${name}.`
  );
});

test('names every setting when the build had no .env file', () => {
  expect(() => parseSettings({})).toThrow(
    `Missing settings: ${SETTING_NAMES.join(', ')}.`
  );
});

test('.env.example lists exactly the required settings', () => {
  const exampleNames = findCaptures(
    readProjectFile('.env.example'),
    /^(\w+)=/gm
  );
  expect(exampleNames).toEqual(SETTING_NAMES);
});
