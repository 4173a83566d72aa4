import { NavigationContainer, StackActions, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import CrashBoundary from "../components/common/CrashBoundary";
import { followLinks } from "../services/webcams/links";
import { shieldLastTap } from "../state/app/lastTapStore";
import AfterStartup from "./AfterStartup";
import { followBrowserHistory } from "./followBrowserHistory";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back, but here it turns a 360° view, pans a map or changes camera. The edge still does.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const guardScreen = ({ children, navigation, route }) => (
  <CrashBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
    {route.name === "Tabs" ? children : <AfterStartup>{children}</AfterStartup>}
  </CrashBoundary>
);

/** A screen's code runs when it is first opened. All of it is in the first bundle, so every screen opens offline. */
export default function RootNavigator() {
  const navigation = useNavigationContainerRef();
  useEffect(() => followBrowserHistory(navigation), [navigation]);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) return followLinks((linkedId) => navigation.dispatch(StackActions.push("WebcamPlayer", { linkedId })));
  }, [navigation, isReady]);
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      onStateChange={shieldLastTap}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenLayout={guardScreen} screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Directions" getComponent={() => require("../screens/DirectionsScreen").default} />
        <Stack.Screen name="Import" getComponent={() => require("../screens/ImportScreen").default} />
        <Stack.Screen name="Landmarks" getComponent={() => require("../screens/LandmarksScreen").default} />
        <Stack.Screen name="Navigation" getComponent={() => require("../screens/NavigationScreen").default} />
        <Stack.Screen name="Panorama" getComponent={() => require("../screens/PanoramaScreen").default} />
        <Stack.Screen name="Paywall" getComponent={() => require("../screens/PaywallScreen").default} />
        <Stack.Screen name="Search" getComponent={() => require("../screens/SearchScreen").default} />
        <Stack.Screen name="Settings" getComponent={() => require("../screens/SettingsScreen").default} />
        <Stack.Screen name="WebcamPlayer" getComponent={() => require("../screens/WebcamPlayerScreen").default} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
