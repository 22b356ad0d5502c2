import { Navigator, TabRouter } from 'expo-router';
import { View } from 'react-native';

import { flex } from '@/components/ui';

import { CrashGuard } from './CrashGuard';
import { TabBar } from './TabBar';

function CurrentTab() {
  const { state, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <View style={flex.fill}>
        <CrashGuard>
          <Navigator.Slot />
        </CrashGuard>
      </View>
      <TabBar route={state.routes[state.index].name.split('/')[0]} />
    </NavigationContent>
  );
}

/** Only the tab on show is mounted, so the scan and screen readers meet no hidden controls. */
export function TabScreens() {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'history' }} initialRouteName="index">
      <CurrentTab />
    </Navigator>
  );
}
