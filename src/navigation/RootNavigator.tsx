import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { ConfirmProvider, SheetProvider } from '../components/ui';
import { checkoutScreens } from '../screens/checkout/routes';
import { csvScreens } from '../screens/csv/routes';
import { inventoryScreens } from '../screens/inventory/routes';
import { profileScreens } from '../screens/profile/routes';
import { salesScreens } from '../screens/sales/routes';
import { snapScreens } from '../screens/snap/routes';
import { useTheme } from '../theme';
import type { ScreenProps, StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const screens: { [Name in keyof StackRoutes]: ComponentType<ScreenProps<Name>> } = {
  Tabs: TabNavigator,
  ...inventoryScreens,
  ...snapScreens,
  ...checkoutScreens,
  ...salesScreens,
  ...csvScreens,
  ...profileScreens,
};

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <ConfirmProvider>
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name as keyof StackRoutes}
                component={component as ComponentType}
              />
            ))}
          </Stack.Navigator>
        </SheetProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
