import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

interface EmbeddedPageProps {
  url: string;
  title: string;
  /** Delivered to the page as a `message` event whenever it changes. */
  message?: string;
  /** False inside a scrolling screen, where a phone's web view would otherwise capture the gesture. */
  scrollEnabled: boolean;
  onMessage(data: string): void;
  /** The page did not load or its process ended. A browser reports neither. */
  onError(): void;
}

function IframePage({ url, title, message, onMessage }: EmbeddedPageProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>): void {
      if (source === frameRef.current?.contentWindow && typeof data === 'string') onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);
  useEffect(() => {
    if (message) frameRef.current?.contentWindow?.postMessage(message, new URL(url).origin);
  }, [message, url]);

  return (
    <iframe
      ref={frameRef}
      src={url}
      title={title}
      // The page keeps the backend's origin, which its workers need. That is never the app's origin.
      sandbox="allow-scripts allow-same-origin"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}

function WebViewPage({ url, title, message, scrollEnabled, onMessage, onError }: EmbeddedPageProps) {
  const webViewRef = useRef<WebView>(null);
  useEffect(() => {
    // WebView.postMessage() dispatches on `document` on Android and on `window` on iOS.
    if (message) webViewRef.current?.injectJavaScript(`window.postMessage(${JSON.stringify(message)}, '*'); true;`);
  }, [message]);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      aria-label={title}
      // The library hands any URL outside this list to the system, without calling the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      allowsLinkPreview={false}
      scrollEnabled={scrollEnabled}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.webView}
    />
  );
}

/** A page of the backend that exchanges string messages with the app and cannot navigate away. */
export const EmbeddedPage = Platform.OS === 'web' ? IframePage : WebViewPage;

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
