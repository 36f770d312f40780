import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { BackHandler } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../device/types';

/** The library sends a link outside this list to another app, so nothing is left outside it. */
const EVERY_ORIGIN = ['*'];

const isWebPage = ({ url }: { url: string }) => /^(https?|about):/i.test(url);

export function WebView({ url, onError }: WebViewProps) {
  const browser = useRef<NativeWebView>(null);
  const hasHistory = useRef(false);

  // Android's Back returns to the previous page before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (hasHistory.current) browser.current?.goBack();
        return hasHistory.current;
      });
      return () => subscription.remove();
    }, []),
  );

  return (
    <NativeWebView
      ref={browser}
      source={{ uri: url }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isWebPage}
      // Both systems then open a link to a new window in this one.
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      allowsLinkPreview={false}
      mediaCapturePermissionGrantType="deny"
      startInLoadingState
      onNavigationStateChange={({ canGoBack }) => (hasHistory.current = canGoBack)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
