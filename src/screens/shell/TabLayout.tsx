import { Tabs } from 'expo-router/js-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const TAB_BAR_HEIGHT = 56;
const TABS = [
  { name: 'index', title: 'Library', icon: LibraryBig },
  { name: 'circle', title: 'Circle', icon: ChartPie },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export function TabLayout() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'accent' : 'textMuted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
