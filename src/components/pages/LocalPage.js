import { Asset } from "expo-asset";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { WebView } from "react-native-webview";
import PAGES from "../../../generated/pages";
import { COLORS } from "../../theme/tokens";
import { usePageSession } from "./usePageSession";

// The library hands an address outside this list to the system's browser, so all must reach our own refusal.
const EVERY_ORIGIN = ["*"];

const fileNameOf = (uri) => uri.slice(uri.lastIndexOf("/"));

/**
 * Shows a page of src/pages. `onReady` is called when it can take `ref.post({ type, … })`, and again each time it has
 * come back, blank, from losing its WebGL context or its process. Earlier messages are dropped.
 * A screen reader sees the page as one picture, unless it `hasControls`.
 */
export default function LocalPage({ page, label, hasControls = false, ref, ...handlers }) {
  const session = usePageSession(handlers);
  const webView = useRef(null);
  const [uri, setUri] = useState(null);
  useImperativeHandle(ref, () => ({ post: (message) => webView.current?.postMessage(JSON.stringify(message)) }), []);

  // This gives a file in every build: in the iOS bundle, or copied from Android's resources or the dev server.
  const giveUp = useEffectEvent(session.giveUp);
  useEffect(() => {
    Asset.loadAsync(PAGES[page]).then(
      ([asset]) => setUri(asset.localUri),
      () => giveUp(),
    );
  }, [page]);

  return (
    <View className="flex-1 bg-space" accessible={!hasControls} accessibilityRole="image" accessibilityLabel={label}>
      {uri && session.isRunning && (
        <WebView
          key={session.key}
          ref={webView}
          testID={`${page}-page`}
          source={{ uri }}
          style={{ backgroundColor: COLORS.space }}
          allowFileAccess
          originWhitelist={EVERY_ORIGIN}
          // iOS asks about the page itself too, and may spell its folder differently.
          onShouldStartLoadWithRequest={({ url }) => url.startsWith("file:///") && url.endsWith(fileNameOf(uri))}
          setSupportMultipleWindows={false}
          allowsLinkPreview={false}
          scrollEnabled={false}
          bounces={false}
          overScrollMode="never"
          setBuiltInZoomControls={false}
          textZoom={100}
          automaticallyAdjustContentInsets={false}
          webviewDebuggingEnabled={__DEV__}
          onMessage={({ nativeEvent }) => session.receive(nativeEvent.data)}
          onContentProcessDidTerminate={session.restart}
          onRenderProcessGone={session.restart}
          onError={session.restart}
        />
      )}
    </View>
  );
}
