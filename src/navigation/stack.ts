import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParams } from '../types/navigation';

export const Stack = createNativeStackNavigator<RootStackParams>();

/** Each screen draws its own header, which also holds the Offline chip. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};
