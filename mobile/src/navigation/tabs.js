import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t, useReader } from '../language';
import { Icon } from '../components/common/icon';
import { useAccount, useChatsBadge, useLikeCounts } from '../store';
import { space, themedStyles, type, useTheme } from '../theme';
import { reworded } from './reworded';
import { tabScreens } from './screens';

const Tab = createBottomTabNavigator();

const ICONS = {
  Deck: 'albums',
  Likes: 'heart',
  Chats: 'chatbubble',
  Rooms: 'people',
  You: 'person-circle',
};

const BAR_HEIGHT = 58;
const MOST_IN_BADGE = 9;

/** How many things wait for the member on each tab. */
function useBadges() {
  const { notices = [], photos = [] } = useAccount().data ?? {};
  return {
    Likes: useLikeCounts().all,
    Chats: useChatsBadge(),
    You:
      notices.length +
      photos.filter((photo) => photo.status === 'rejected' && photo.reason !== 'removed').length,
  };
}

function tabOptions(name, waiting) {
  const badge = waiting > MOST_IN_BADGE ? `${MOST_IN_BADGE}+` : waiting;
  const tab = t(`navigation.tabs.${name}`);
  return {
    title: tab,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
    ),
    tabBarBadge: badge || undefined,
    tabBarAccessibilityLabel: badge ? t('navigation.waiting', { tab, badge }) : tab,
  };
}

export function Tabs() {
  const { colors } = useTheme();
  const styles = useStyles();
  useReader(); // The labels change with the language.
  const badges = useBadges();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={reworded}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brandDark,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        // Five labels cannot grow in 320 points; the system's own bars do not either.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {Object.entries(tabScreens).map(([name, screen]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={tabOptions(name, badges[name])}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles((colors) => ({
  // A long word may use the padding of its tab.
  label: { ...type.caption, fontFamily: 'System', maxWidth: '120%', marginHorizontal: -space.xs },
  badge: {
    end: -9,
    fontFamily: 'System',
    fontSize: 11,
    backgroundColor: colors.brand,
    color: colors.onBrand,
    fontWeight: '600',
  },
}));
