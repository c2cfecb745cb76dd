import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { WebView } from 'react-native-webview';

/** Shows a local `page`. `ref.send` gives it a command, and `onGone` says that the system has ended it. */
export function PageFrame({ ref, page, label, onReport, onGone }) {
  const webView = useRef(null);
  // A touch that starts on the page stays with the page, wherever it then goes.
  const touches = useMemo(() => Gesture.Native().shouldActivateOnStart(true).disallowInterruption(true), []);
  useImperativeHandle(ref, () => ({
    send: (command) => webView.current?.injectJavaScript(`viewer.send(${JSON.stringify(command)});true`),
  }));

  return (
    <GestureDetector gesture={touches}>
      <View collapsable={false} style={styles.fill}>
        <WebView
          ref={webView}
          aria-label={label}
          source={{ uri: page.uri }}
          originWhitelist={['file://*']}
          allowFileAccess
          allowFileAccessFromFileURLs
          allowingReadAccessToURL={page.folder}
          scrollEnabled={false}
          bounces={false}
          overScrollMode="never"
          setBuiltInZoomControls={false}
          allowsLinkPreview={false}
          onMessage={({ nativeEvent }) => onReport(JSON.parse(nativeEvent.data))}
          onContentProcessDidTerminate={onGone}
          onRenderProcessGone={onGone}
          onError={onGone}
          style={styles.fill}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
