import Library from 'lucide-react-native/icons/library';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../components/common/ThemedText';
import { Touchable } from '../components/common/Touchable';
import { usePalette } from '../context/AppearanceContext';
import { useStyles } from '../hooks/useStyles';

const ICONS_BY_ROUTE = { Projects: Library, Settings: SlidersHorizontal };

/** Centered bottom tabs with a capsule behind the active icon. */
export function CapsuleTabBar({ state, navigation, insets }) {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const Icon = ICONS_BY_ROUTE[route.name];
        const isActive = index === state.index;
        const color = isActive ? 'accentText' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.capsule, isActive && styles.activeCapsule]}>
              <Icon size={20} color={palette[color]} />
            </View>
            <ThemedText variant="tiny" color={color}>
              {route.name}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    bar: {
      backgroundColor: palette.card,
      borderTopColor: palette.border,
      borderTopWidth: 1,
      flexDirection: 'row',
      justifyContent: 'center',
    },
    tab: {
      alignItems: 'center',
      flex: 1,
      gap: 3,
      maxWidth: 176,
      paddingVertical: 8,
    },
    capsule: {
      alignItems: 'center',
      borderRadius: 16,
      height: 32,
      justifyContent: 'center',
      overflow: 'hidden',
      width: 56,
    },
    activeCapsule: { backgroundColor: palette.tints.accent },
  });
}
