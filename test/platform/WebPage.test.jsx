import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import WebPage from '../../platform/WebPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://example.com/limits';

function renderPage() {
  const handlers = { onNavigate: jest.fn(), onFailure: jest.fn() };
  render(<WebPage url={PAGE_URL} {...handlers} />);
  return handlers;
}

test.each([
  [404, [['notFound']]],
  [403, []],
])('the status %d reports the failures %j', (statusCode, expectedCalls) => {
  const { onFailure } = renderPage();

  fireEvent(screen.root, 'httpError', { nativeEvent: { statusCode } });

  expect(onFailure.mock.calls).toEqual(expectedCalls);
});

test('only web addresses are reported as navigation', () => {
  const { onNavigate } = renderPage();

  fireEvent(screen.root, 'navigationStateChange', { url: 'about:blank' });
  fireEvent(screen.root, 'navigationStateChange', { url: PAGE_URL });

  expect(onNavigate.mock.calls).toEqual([[PAGE_URL]]);
});

test.each([
  [false, 0],
  [true, 1],
])('with canGoBack %s the page has %d back button handlers', (canGoBack, expectedCount) => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  renderPage();

  fireEvent(screen.root, 'navigationStateChange', { url: PAGE_URL, canGoBack });

  expect(addEventListener).toHaveBeenCalledTimes(expectedCount);
});
