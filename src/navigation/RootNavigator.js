import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import CrashBoundary from "../components/common/CrashBoundary";
import DirectionsScreen from "../screens/DirectionsScreen";
import ImportScreen from "../screens/ImportScreen";
import LandmarksScreen from "../screens/LandmarksScreen";
import NavigationScreen from "../screens/NavigationScreen";
import PanoramaScreen from "../screens/PanoramaScreen";
import PaywallScreen from "../screens/PaywallScreen";
import SearchScreen from "../screens/SearchScreen";
import SettingsScreen from "../screens/SettingsScreen";
import WebcamPlayerScreen from "../screens/WebcamPlayerScreen";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const guardScreen = ({ children, navigation }) => (
  <CrashBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashBoundary>
);

export default function RootNavigator() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Directions" component={DirectionsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Landmarks" component={LandmarksScreen} />
        <Stack.Screen name="Navigation" component={NavigationScreen} />
        <Stack.Screen name="Panorama" component={PanoramaScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="WebcamPlayer" component={WebcamPlayerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
