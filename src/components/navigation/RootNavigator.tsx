import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useExternalNavigation } from '../../hooks/useExternalNavigation';
import { useTheme } from '../../hooks/useTheme';
import { ArticleDetailScreen } from '../screens/ArticleDetailScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { PairingScreen } from '../screens/PairingScreen';
import { SavedTextScreen } from '../screens/SavedTextScreen';
import { AddCategorySheet } from '../sheets/AddCategorySheet';
import { AddLinkSheet } from '../sheets/AddLinkSheet';
import { AddTagSheet } from '../sheets/AddTagSheet';
import { DeleteCategorySheet } from '../sheets/DeleteCategorySheet';
import { EditCategorySheet } from '../sheets/EditCategorySheet';
import { ExportSheet } from '../sheets/ExportSheet';
import { ImportSheet } from '../sheets/ImportSheet';
import { PairDesktopSheet } from '../sheets/PairDesktopSheet';
import { PickCategorySheet } from '../sheets/PickCategorySheet';
import { PickReminderTimeSheet } from '../sheets/PickReminderTimeSheet';
import { PickTagsSheet } from '../sheets/PickTagsSheet';
import { SaveShareSheet } from '../sheets/SaveShareSheet';
import { UnpairDesktopSheet } from '../sheets/UnpairDesktopSheet';
import type { StackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParamList>();

// A contained modal stays inside the app's root view, so toasts appear above it.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 200,
  gestureEnabled: false,
};

export function RootNavigator() {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.name === 'dark' ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ArticleDetail" component={ArticleDetailScreen} />
        <Stack.Screen name="Browser" component={BrowserScreen} />
        <Stack.Screen name="SavedText" component={SavedTextScreen} />
        <Stack.Screen name="Pairing" component={PairingScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="AddLink" component={AddLinkSheet} />
          <Stack.Screen name="SaveShare" component={SaveShareSheet} getId={({ params }) => String(params.share.id)} />
          <Stack.Screen name="PickCategory" component={PickCategorySheet} />
          <Stack.Screen name="AddTag" component={AddTagSheet} />
          <Stack.Screen name="PickTags" component={PickTagsSheet} />
          <Stack.Screen name="AddCategory" component={AddCategorySheet} />
          <Stack.Screen name="EditCategory" component={EditCategorySheet} />
          <Stack.Screen name="DeleteCategory" component={DeleteCategorySheet} />
          <Stack.Screen name="PickReminderTime" component={PickReminderTimeSheet} />
          <Stack.Screen name="Export" component={ExportSheet} />
          <Stack.Screen name="Import" component={ImportSheet} />
          <Stack.Screen name="PairDesktop" component={PairDesktopSheet} />
          <Stack.Screen name="UnpairDesktop" component={UnpairDesktopSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
