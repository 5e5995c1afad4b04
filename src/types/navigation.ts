import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export interface GroupParams {
  groupId: string;
}

export interface SessionParams extends GroupParams {
  sessionId: string;
}

export type GroupTabParams = {
  Sessions: GroupParams;
  Members: GroupParams;
  Stats: GroupParams;
};

export type RootStackParams = {
  SignIn: undefined;
  SignInCode: { email: string };
  DisplayName: undefined;
  PermissionsPrimer: undefined;
  Groups: undefined;
  CreateGroup: undefined;
  JoinGroup: undefined;
  Group: GroupParams & { initialTab?: keyof GroupTabParams };
  EditGroup: GroupParams;
  AddMember: GroupParams;
  CreateSession: GroupParams;
  EditSession: SessionParams;
  Session: SessionParams;
  LiveCapture: SessionParams;
  MyStats: undefined;
  Profile: undefined;
};

export type StackProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export type TabProps<Name extends keyof GroupTabParams> = BottomTabScreenProps<
  GroupTabParams,
  Name
>;
