import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Funnel from 'lucide-react-native/icons/funnel';
import House from 'lucide-react-native/icons/house';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { useGetConversationCountsQuery } from '../api/directoryApi';
import { BottomBar, BottomBarItem } from '../components/BottomBar';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { LeadsScreen } from '../screens/leads/LeadsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { formatCount } from '../utils/formatCount';

const Tab = createBottomTabNavigator();

const TABS = {
  Home: { component: HomeScreen, icon: House },
  Inbox: { component: InboxScreen, icon: MessageSquareMore },
  Leads: { component: LeadsScreen, icon: Funnel },
  Contacts: { component: ContactsScreen, icon: UsersRound },
  Settings: { component: SettingsScreen, icon: Settings },
};

function TabBar({ state, descriptors, navigation }) {
  const unreadCount = useGetConversationCountsQuery().data?.unread;
  if (descriptors[state.routes[state.index].key].options.isTabBarHidden) return null;

  // Without its `params`, a tab would lose them, and the inbox its filter.
  function selectTab({ key, name, params }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  return (
    <View role="navigation">
      <BottomBar role="tablist">
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const badgeCount = route.name === 'Inbox' ? unreadCount : 0;
          return (
            <BottomBarItem
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              title={route.name}
              label={badgeCount ? `${route.name}, ${formatCount(badgeCount)} unread` : route.name}
              icon={TABS[route.name].icon}
              color={isSelected ? 'primary' : 'textMuted'}
              isHighlighted={isSelected}
              badgeCount={badgeCount}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </BottomBar>
    </View>
  );
}

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { component }]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
