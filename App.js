import "./src/theme/scale";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import LastTapShield from "./src/components/common/LastTapShield";
import NoticeToast from "./src/components/common/messages/NoticeToast";
import RootNavigator from "./src/navigation/RootNavigator";
import { queryClient } from "./src/state/app/queryClient";
import { useStartup } from "./src/state/app/useStartup";
import { FONT_FILES } from "./src/theme/fonts";

export default function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasStoredState = useStartup();

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          {hasStoredState && (hasFonts || fontError) ? <RootNavigator /> : null}
          <NoticeToast />
          <LastTapShield />
          <StatusBar style="dark" />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
