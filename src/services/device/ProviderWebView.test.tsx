import { nativeWebView } from './nativeModules.test.mocks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ProviderWebView } from './ProviderWebView';

const PROVIDER_URL = 'https://provider.example/link';

function renderWebView({ shouldLoad = true } = {}) {
  const handlers = {
    onShouldLoad: jest.fn(() => shouldLoad),
    onOpenWindow: jest.fn(),
    onLoad: jest.fn(),
    onLoadError: jest.fn(),
  };
  render(<ProviderWebView url={PROVIDER_URL} {...handlers} />);
  return handlers;
}

function getNativeView() {
  return screen.UNSAFE_getByType('RNCWebView');
}

function emitNativeEvent(name, nativeEvent = {}) {
  fireEvent(getNativeView(), name, {
    nativeEvent,
    persist: jest.fn(),
    isDefaultPrevented: () => false,
  });
}

test('loads the page incognito, with no file access or script bridge', () => {
  renderWebView();

  const { props } = getNativeView();
  expect(props).toMatchObject({
    newSource: { uri: PROVIDER_URL },
    incognito: true,
    allowFileAccess: false,
    messagingEnabled: false,
  });
  expect(props.injectedJavaScript).toBeUndefined();
});

test.each([
  'https://bank.example/',
  'http://bank.example/',
  'tributary://link',
  'tel:5550100',
  'file:///page.html',
])('passes %s to onShouldLoad instead of another app', url => {
  const { onShouldLoad } = renderWebView();

  emitNativeEvent('shouldStartLoadWithRequest', { url, isTopFrame: true });

  expect(onShouldLoad).toHaveBeenCalledWith(url);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test.each([
  { isTopFrame: true, shouldLoad: true, expected: true },
  { isTopFrame: true, shouldLoad: false, expected: false },
  { isTopFrame: undefined, shouldLoad: false, expected: false },
  { isTopFrame: false, shouldLoad: false, expected: true },
])(
  'answers $expected when isTopFrame is $isTopFrame and onShouldLoad returns $shouldLoad',
  ({ isTopFrame, shouldLoad, expected }) => {
    renderWebView({ shouldLoad });

    emitNativeEvent('shouldStartLoadWithRequest', {
      url: PROVIDER_URL,
      isTopFrame,
      lockIdentifier: 1,
    });

    expect(
      nativeWebView.shouldStartLoadWithLockIdentifier,
    ).toHaveBeenCalledWith(expected, 1);
  },
);

test('reports the URL of a new window', () => {
  const { onOpenWindow } = renderWebView();

  emitNativeEvent('openWindow', { targetUrl: 'https://bank.example/' });

  expect(onOpenWindow).toHaveBeenCalledWith('https://bank.example/');
});

test('reports a finished load', () => {
  const { onLoad } = renderWebView();

  emitNativeEvent('loadingFinish');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each([
  'loadingError',
  'httpError',
  'contentProcessDidTerminate',
  'renderProcessGone',
])('reports %s as a load error', eventName => {
  const { onLoadError } = renderWebView();

  emitNativeEvent(eventName);

  expect(onLoadError).toHaveBeenCalledTimes(1);
});
