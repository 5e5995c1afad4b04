import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParams } from '../types/navigation';

// Screens are given by `getComponent`, so that Metro loads each one only when it opens.
export const Stack = createNativeStackNavigator<RootStackParams>();

/** Each screen draws its own header, which also holds the Offline chip. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};
