import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CrashBoundary from "../components/common/CrashBoundary";
import GpsScreen from "../screens/GpsScreen";
import MapScreen from "../screens/MapScreen";
import MeasureScreen from "../screens/MeasureScreen";
import SavedScreen from "../screens/SavedScreen";
import WebcamsScreen from "../screens/WebcamsScreen";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;
const guardScreen = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

export default function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Measure" component={MeasureScreen} />
      <Tabs.Screen name="Webcams" component={WebcamsScreen} />
      <Tabs.Screen name="Gps" component={GpsScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
    </Tabs.Navigator>
  );
}
