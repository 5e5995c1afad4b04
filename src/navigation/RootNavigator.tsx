import { useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import { AccountContext, useServices } from '../hooks/useServices';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AccountNavigator } from './AccountNavigator';
import { OverlayHost } from './OverlayHost';
import { Stack, STACK_OPTIONS } from './stack';
import { ThemedContainer } from './ThemedContainer';

export function RootNavigator() {
  const { getAccount, onAccountChange } = useServices();
  const account = useSyncExternalStore(onAccountChange, getAccount);

  if (!account) {
    return (
      <ThemedContainer>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen
            name="SignInCode"
            getComponent={() => SignInCodeScreen}
          />
        </Stack.Navigator>
      </ThemedContainer>
    );
  }

  return (
    <AccountContext key={account.userId} value={account}>
      <Provider store={account.store}>
        <OverlayHost>
          <AccountNavigator />
        </OverlayHost>
      </Provider>
    </AccountContext>
  );
}
