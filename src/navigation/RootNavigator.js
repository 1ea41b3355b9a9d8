import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStyles } from '../hooks/useStyles';
import { AboutScreen } from '../screens/About/AboutScreen';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { ImportReviewHost } from '../screens/Import/ImportReviewHost';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator();

// The back swipe would take over a stroke that starts near the grid's left edge.
const EDITOR_OPTIONS = { gestureEnabled: false };

/** The tabs, the full screens above them, and the Import review that can open over any of these. */
export function RootNavigator() {
  const theme = useStyles(buildNavigationTheme);
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={EDITOR_OPTIONS}
        />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <ImportReviewHost />
    </NavigationContainer>
  );
}

function buildNavigationTheme(palette) {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: palette.screen },
  };
}
