import { Asset } from "expo-asset";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import PAGES from "../../../generated/pages";
import { usePageDownload } from "./usePageDownload";
import { usePageSession } from "./usePageSession";

const FILL = { position: "absolute", width: "100%", height: "100%", border: 0 };

/** The web's twin of LocalPage.js. Only here can a page fail to arrive: see usePageDownload for `onTrouble`. */
export default function LocalPage({ page, label, ref, onTrouble, ...handlers }) {
  const session = usePageSession(handlers);
  const download = usePageDownload(session.key, onTrouble);
  const frame = useRef(null);
  useImperativeHandle(
    ref,
    () => ({ post: (message) => frame.current?.contentWindow?.postMessage(JSON.stringify(message), "/") }),
    [],
  );

  const receive = useEffectEvent(({ source, data }) => {
    if (!source || source !== frame.current?.contentWindow) return;
    download.onHeard();
    session.receive(data);
  });
  useEffect(() => {
    const listener = (event) => receive(event);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return (
    <View className="flex-1 bg-space">
      {session.isRunning && !download.hasFailed && (
        <iframe
          key={download.attempt}
          ref={frame}
          title={label}
          data-testid={`${page}-page`}
          src={Asset.fromModule(PAGES[page]).uri}
          style={FILL}
          onLoad={download.onLoad}
        />
      )}
    </View>
  );
}
