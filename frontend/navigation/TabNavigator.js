import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadMessageCount } from '../api/chats';
import AppText from '../components/AppText';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

function getTabColor(isFocused) {
  return isFocused ? 'primaryForeground' : 'foregroundTertiary';
}

function buildTabOptions(t, { name, icon }, unreadCount) {
  const label = t(`tabs.${name}`);
  return {
    title: label,
    tabBarAccessibilityLabel: unreadCount ? t('unreadTab', { label, count: unreadCount }) : label,
    tabBarIcon: ({ focused }) => (
      <View>
        <Icon name={focused ? icon : `${icon}-outline`} size={23} color={getTabColor(focused)} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="small"
        color={getTabColor(focused)}
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    ),
  };
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCountByTab = { Chat: useUnreadMessageCount() };
  const tabBarStyle = { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 };
  return (
    <Tab.Navigator screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}>
      {TAB_ROUTES.map((route) => (
        <Tab.Screen
          key={route.name}
          name={route.name}
          component={route.component}
          options={buildTabOptions(t, route, unreadCountByTab[route.name])}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -5, left: 14 },
  // At 320 px the longest label is wider than its tab, and its neighbours have room to spare.
  label: { width: 80, maxWidth: 80 },
});
