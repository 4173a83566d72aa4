import CrashBoundary from "../components/common/CrashBoundary";
import MapScreen from "../screens/MapScreen";
import AfterStartup from "./AfterStartup";
import { createTabs } from "./createTabs";
import TabBar from "./TabBar";

const Tabs = createTabs();

const renderTabBar = (props) => <TabBar {...props} />;
const guardScreen = ({ children, route }) => (
  <CrashBoundary>{route.name === "Map" ? children : <AfterStartup>{children}</AfterStartup>}</CrashBoundary>
);

export default function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Measure" getComponent={() => require("../screens/MeasureScreen").default} />
      <Tabs.Screen name="Webcams" getComponent={() => require("../screens/WebcamsScreen").default} />
      <Tabs.Screen name="Gps" getComponent={() => require("../screens/GpsScreen").default} />
      <Tabs.Screen name="Saved" getComponent={() => require("../screens/SavedScreen").default} />
    </Tabs.Navigator>
  );
}
