import { fireEvent, render, screen } from '@testing-library/react-native';
import { SsoView } from '../../../src/native/SsoView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const AUTHORIZATION_URL = 'https://idp.example/authorize?client_id=app';
const LOGIN_URL = 'https://idp.example/login';
const REDIRECT_URI = 'https://bank.example/sso';
const CALLBACK_URL = `${REDIRECT_URI}?code=a%3D&state=b`;
const onRedirect = jest.fn();
const onLoadError = jest.fn();

let webView;

function requestLoad(url) {
  return webView.props.onShouldStartLoadWithRequest({ url });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <SsoView
      accessibilityLabel="Single sign-on"
      authorizationUrl={AUTHORIZATION_URL}
      redirectUri={REDIRECT_URI}
      onRedirect={onRedirect}
      onLoadError={onLoadError}
    />
  );
  webView = screen.getByLabelText('Single sign-on');
});

test('opens the authorization URL without stored cookies', () => {
  expect(webView.props).toMatchObject({
    source: { uri: AUTHORIZATION_URL },
    incognito: true,
  });
});

test('passes every origin to its own request handler', () => {
  expect(webView.props.originWhitelist).toEqual(['*']);
});

test("loads the provider's pages", () => {
  expect(requestLoad(LOGIN_URL)).toBe(true);
});

test.each(['file:///data/app', 'intent://scan'])('blocks %s', (url) => {
  expect(requestLoad(url)).toBe(false);
});

test('reports the redirect instead of loading it', () => {
  expect(requestLoad(CALLBACK_URL)).toBe(false);
  expect(onRedirect.mock.calls).toEqual([[CALLBACK_URL]]);
});

test.each([
  'https://bank.example/sso-other?code=a',
  'https://bank.example/sso/other?code=a',
  'https://bank.example.other.example/sso?code=a',
  `${LOGIN_URL}?redirect_uri=${REDIRECT_URI}`,
])('does not treat %s as the redirect', (url) => {
  requestLoad(url);
  expect(onRedirect).not.toHaveBeenCalled();
});

test('reports a redirect that arrives only as a navigation event', () => {
  fireEvent(webView, 'navigationStateChange', { url: CALLBACK_URL });
  expect(onRedirect.mock.calls).toEqual([[CALLBACK_URL]]);
});

test('reports a redirect once when several events carry it', () => {
  requestLoad(CALLBACK_URL);
  fireEvent(webView, 'navigationStateChange', { url: CALLBACK_URL });
  expect(onRedirect).toHaveBeenCalledTimes(1);
});

test('reports a failure to load the redirect URI as the redirect', () => {
  fireEvent(webView, 'error', { nativeEvent: { url: CALLBACK_URL } });
  expect(onRedirect.mock.calls).toEqual([[CALLBACK_URL]]);
  expect(onLoadError).not.toHaveBeenCalled();
});

test.each([
  ['error', { url: LOGIN_URL }],
  ['httpError', { url: LOGIN_URL, statusCode: 503 }],
  ['httpError', { url: AUTHORIZATION_URL, statusCode: 400 }],
  ['contentProcessDidTerminate', {}],
  ['renderProcessGone', {}],
])('reports %s %j as a load error', (eventName, nativeEvent) => {
  fireEvent(webView, eventName, { nativeEvent });
  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test("keeps the provider's wrong-password page open", () => {
  fireEvent(webView, 'httpError', {
    nativeEvent: { url: LOGIN_URL, statusCode: 401 },
  });
  expect(onLoadError).not.toHaveBeenCalled();
});
