import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { useAccount } from '../hooks/useServices';
import type { AppStore } from '../redux/store';

/** Passes store updates only to the focused screen; a hidden one catches up when it returns. */
function FocusedStoreProvider({ children }: PropsWithChildren) {
  const { store } = useAccount();
  const navigation = useNavigation();

  const focusedStore = useMemo(
    (): AppStore => ({
      ...store,
      subscribe(listener) {
        const unsubscribeFromFocus = navigation.addListener('focus', listener);
        const unsubscribeFromStore = store.subscribe(() => {
          if (navigation.isFocused()) {
            listener();
          }
        });
        return () => {
          unsubscribeFromFocus();
          unsubscribeFromStore();
        };
      },
    }),
    [navigation, store],
  );

  return <Provider store={focusedStore}>{children}</Provider>;
}

/** A navigator's `screenLayout`. */
export function renderWithFocusedStore({ children }: PropsWithChildren) {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}
