import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { phoneColumn, tw } from '../shared/theme';
import type { OpenedStore } from './store';

type Props = OpenedStore & { children: ReactNode };

export const Providers = ({ store, persistor, children }: Props): ReactElement => (
  <GestureHandlerRootView style={tw`flex-1 bg-navy`}>
    <View style={phoneColumn}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <PersistGate persistor={persistor}>{children}</PersistGate>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  </GestureHandlerRootView>
);
