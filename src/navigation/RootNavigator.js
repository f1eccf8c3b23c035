import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useGetMeQuery, useListMembersQuery, useListTagsQuery } from '../api/directoryApi';
import { NotificationBridge } from '../notifications/NotificationBridge';
import { assistantRoutes } from '../screens/assistant/routes';
import { contactRoutes } from '../screens/contacts/routes';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { ArchivedScreen } from '../screens/inbox/ArchivedScreen';
import { mediaRoutes } from '../screens/media/routes';
import { paymentRoutes } from '../screens/payments/routes';
import { replyToolRoutes } from '../screens/replyTools/routes';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { SignInLinkHandler } from '../screens/signIn/components/SignInLinkHandler';
import { useSignInLink } from '../screens/signIn/hooks/useSignInLink';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StudioPickerScreen } from '../screens/signIn/StudioPickerScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { listOpened } from '../store/conversations/slice';
import { selectMemberId, selectPendingSession } from '../store/session/selectors';
import { useTheme } from '../theme';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigationRef';
import { OverlayProviders } from './OverlayProviders';

const Stack = createNativeStackNavigator();

const SIGNED_OUT_ROUTES = { SignIn: SignInScreen, Code: CodeScreen };
const STUDIO_CHOICE_ROUTES = { StudioPicker: StudioPickerScreen };

const SIGNED_IN_ROUTES = {
  Tabs: MainTabs,
  Conversation: ConversationScreen,
  Archived: ArchivedScreen,
  Team: TeamScreen,
  ...assistantRoutes,
  ...contactRoutes,
  ...mediaRoutes,
  ...paymentRoutes,
  ...replyToolRoutes,
};

function selectRoutes(state) {
  if (selectMemberId(state)) return SIGNED_IN_ROUTES;
  return selectPendingSession(state) ? STUDIO_CHOICE_ROUTES : SIGNED_OUT_ROUTES;
}

// A screen with other parameters is a new screen, so it never shows the state of the previous one.
const getScreenId = ({ params }) => params?.conversationId ?? params?.contactId;

function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(routes).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} getId={getScreenId} />
      ))}
    </Stack.Navigator>
  );
}

/** Keeps `store/directory` and the inbox's first page current, and so cached, whichever screens the member opens. */
function CacheSubscriptions() {
  const dispatch = useDispatch();
  useGetMeQuery();
  useListMembersQuery();
  useListTagsQuery();
  useEffect(() => {
    dispatch(listOpened('all'));
  }, [dispatch]);
  return null;
}

export function RootNavigator({ onReady }) {
  const theme = useTheme();
  const memberId = useSelector(selectMemberId);
  const routes = useSelector(selectRoutes);
  const { link, clearLink } = useSignInLink();

  // The key drops every screen, sheet and toast of the previous member or studio.
  return (
    <NavigationContainer key={memberId} ref={navigationRef} theme={theme.navigation} onReady={onReady}>
      <OverlayProviders>
        <RouteStack routes={routes} />
        <SignInLinkHandler link={link} onHandled={clearLink} />
        {memberId && <CacheSubscriptions />}
        {memberId && <NotificationBridge />}
      </OverlayProviders>
    </NavigationContainer>
  );
}
