import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { useAccount } from '../hooks/useServices';
import { selectNeedsPrimer } from '../redux/selectors/device-selectors';
import { selectLiveRounds } from '../redux/selectors/round-selectors';
import { selectDisplayName } from '../redux/selectors/sync-selectors';
import type { RootState } from '../redux/store';
import { DisplayNameScreen } from '../screens/auth/DisplayNameScreen';
import { PermissionsPrimerScreen } from '../screens/auth/PermissionsPrimerScreen';
import { LiveCaptureScreen } from '../screens/capture/LiveCaptureScreen';
import { AddMemberScreen } from '../screens/groups/AddMemberScreen';
import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen';
import { EditGroupScreen } from '../screens/groups/EditGroupScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { JoinGroupScreen } from '../screens/groups/JoinGroupScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { CreateSessionScreen } from '../screens/sessions/CreateSessionScreen';
import { EditSessionScreen } from '../screens/sessions/EditSessionScreen';
import { SessionScreen } from '../screens/sessions/SessionScreen';
import { MyStatsScreen } from '../screens/stats/MyStatsScreen';
import { renderWithFocusedStore } from './FocusedStoreProvider';
import { GroupTabs } from './GroupTabs';
import { Stack, STACK_OPTIONS } from './stack';
import { ThemedContainer } from './ThemedContainer';

/** An app that is relaunched in the middle of its own round opens on the live screen. */
function getInitialState(state: RootState): InitialState | undefined {
  const round = selectLiveRounds(state).find(({ origin }) => origin === 'lead');
  if (!round) {
    return undefined;
  }
  const { groupId, sessionId } = round;
  return {
    routes: [
      { name: 'Groups' },
      { name: 'Group', params: { groupId } },
      { name: 'LiveCapture', params: { groupId, sessionId } },
    ],
  };
}

export function AccountNavigator() {
  const { store } = useAccount();
  const [initialState] = useState(() => getInitialState(store.getState()));
  const needsName = useAppSelector(state => selectDisplayName(state) === '');
  const needsPrimer = useAppSelector(selectNeedsPrimer);

  function renderScreens() {
    if (needsName) {
      return (
        <Stack.Screen
          name="DisplayName"
          getComponent={() => DisplayNameScreen}
        />
      );
    }
    if (needsPrimer) {
      return (
        <Stack.Screen
          name="PermissionsPrimer"
          getComponent={() => PermissionsPrimerScreen}
        />
      );
    }
    return (
      <>
        <Stack.Screen name="Groups" getComponent={() => GroupsScreen} />
        <Stack.Screen
          name="CreateGroup"
          getComponent={() => CreateGroupScreen}
        />
        <Stack.Screen name="JoinGroup" getComponent={() => JoinGroupScreen} />
        <Stack.Screen name="Group" getComponent={() => GroupTabs} />
        <Stack.Screen name="EditGroup" getComponent={() => EditGroupScreen} />
        <Stack.Screen name="AddMember" getComponent={() => AddMemberScreen} />
        <Stack.Screen
          name="CreateSession"
          getComponent={() => CreateSessionScreen}
        />
        <Stack.Screen
          name="EditSession"
          getComponent={() => EditSessionScreen}
        />
        <Stack.Screen name="Session" getComponent={() => SessionScreen} />
        <Stack.Screen
          name="LiveCapture"
          getComponent={() => LiveCaptureScreen}
        />
        <Stack.Screen name="MyStats" getComponent={() => MyStatsScreen} />
        <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      </>
    );
  }

  return (
    <ThemedContainer initialState={initialState}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={renderWithFocusedStore}
      >
        {renderScreens()}
      </Stack.Navigator>
    </ThemedContainer>
  );
}
