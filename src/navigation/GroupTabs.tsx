import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MissingScreen } from '../components/layout/MissingScreen';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import type { Group } from '../domain/models';
import { useAppSelector } from '../hooks/useAppSelector';
import { useGroupMenu } from '../hooks/useGroupMenu';
import { usePalette } from '../hooks/usePalette';
import { selectGroup } from '../redux/selectors/group-selectors';
import { MembersScreen } from '../screens/groups/MembersScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { GroupStatsScreen } from '../screens/stats/GroupStatsScreen';
import { TEXT_STYLES } from '../themes/typography';
import type { GroupTabParams, StackProps } from '../types/navigation';
import { renderWithFocusedStore } from './FocusedStoreProvider';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<GroupTabParams>();

function createTabOptions(
  title: string,
  Icon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size, focused }) => (
      <Icon color={color} size={size} strokeWidth={focused ? 2.5 : 1.75} />
    ),
  };
}

export function GroupTabs({ route }: StackProps<'Group'>) {
  const { groupId, initialTab } = route.params;
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const group = useAppSelector(state => selectGroup(state, groupId));

  if (!group) {
    return <MissingScreen groupId={groupId} />;
  }

  return (
    <Screen hasTabBar>
      <GroupHeader group={group} />
      <Tabs.Navigator
        initialRouteName={initialTab}
        backBehavior="none"
        screenLayout={renderWithFocusedStore}
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: palette.mutedText,
          tabBarLabelStyle: TEXT_STYLES.chip,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        <Tabs.Screen
          name="Sessions"
          getComponent={() => SessionsScreen}
          initialParams={{ groupId }}
          options={createTabOptions(t('group.sessionsTab'), CalendarDays)}
        />
        <Tabs.Screen
          name="Members"
          getComponent={() => MembersScreen}
          initialParams={{ groupId }}
          options={createTabOptions(t('group.membersTab'), Users)}
        />
        <Tabs.Screen
          name="Stats"
          getComponent={() => GroupStatsScreen}
          initialParams={{ groupId }}
          options={createTabOptions(t('group.statsTab'), ChartColumn)}
        />
      </Tabs.Navigator>
    </Screen>
  );
}

function GroupHeader({ group }: { group: Group }) {
  const { t } = useTranslation();
  const openMenu = useGroupMenu(group);
  return (
    <ScreenHeader
      title={group.name}
      menu={{ label: t('group.menu'), onPress: openMenu }}
    />
  );
}
