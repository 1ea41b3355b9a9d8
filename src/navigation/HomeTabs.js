import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ProjectsScreen } from '../screens/Projects/ProjectsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { CapsuleTabBar } from './CapsuleTabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <CapsuleTabBar {...props} />;
}

/** The Projects and Settings tabs. */
export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
