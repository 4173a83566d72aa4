import { Asset } from "expo-asset";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import PAGES from "../../../generated/pages";
import { usePageSession } from "./usePageSession";

const FILL = { position: "absolute", width: "100%", height: "100%", border: 0 };

/** The web's twin of LocalPage.js. */
export default function LocalPage({ page, label, ref, ...handlers }) {
  const session = usePageSession(handlers);
  const frame = useRef(null);
  useImperativeHandle(
    ref,
    () => ({ post: (message) => frame.current?.contentWindow?.postMessage(JSON.stringify(message), "/") }),
    [],
  );

  const receive = useEffectEvent(({ source, data }) => {
    if (source && source === frame.current?.contentWindow) session.receive(data);
  });
  useEffect(() => {
    const listener = (event) => receive(event);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  // A frame reports no error: one that could not be fetched loads the browser's or the server's error page.
  function checkLoaded({ currentTarget }) {
    if (!currentTarget.contentDocument?.querySelector("script")) session.giveUp();
  }

  return (
    <View className="flex-1 bg-space">
      {session.isRunning && (
        <iframe
          key={session.key}
          ref={frame}
          title={label}
          data-testid={`${page}-page`}
          src={Asset.fromModule(PAGES[page]).uri}
          style={FILL}
          onLoad={checkLoaded}
        />
      )}
    </View>
  );
}
