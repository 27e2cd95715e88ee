import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';

// Other error statuses still come with a page worth showing, such as a bot check.
const NOT_FOUND_STATUSES = [404, 410];
const WEB_URL_PATTERN = /^https?:/;

/**
 * Shows the web page at `url`. Android's back button and iOS's swipe step back through its history.
 * @param {(reason: 'notFound' | 'unreachable') => void} onFailure
 */
export default function WebPage({ url, onNavigate, onProgress, onLoad, onFailure }) {
  const webViewRef = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    if (!canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  function handleNavigation(state) {
    setCanGoBack(state.canGoBack);
    if (WEB_URL_PATTERN.test(state.url)) onNavigate(state.url);
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      allowsBackForwardNavigationGestures
      setSupportMultipleWindows={false}
      onNavigationStateChange={handleNavigation}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoad={() => onLoad()}
      onError={() => onFailure('unreachable')}
      onHttpError={({ nativeEvent }) => {
        if (NOT_FOUND_STATUSES.includes(nativeEvent.statusCode)) onFailure('notFound');
      }}
      onRenderProcessGone={() => onFailure('unreachable')}
      onContentProcessDidTerminate={() => onFailure('unreachable')}
    />
  );
}
