import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, useLinkTo } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { createLinking } from './linking';
import { BACKGROUND_COMPONENTS, STACK_ROUTES } from './routes';
import TabNavigator from './TabNavigator';
import useNavigationTheme from './useNavigationTheme';

const Stack = createNativeStackNavigator();

function AppWideEffects() {
  const { pushNotifier } = useServices();
  const linkTo = useLinkTo();

  useEffect(() => pushNotifier.onMessage(({ path }) => path && linkTo(`/${path}`)), [pushNotifier, linkTo]);

  return BACKGROUND_COMPONENTS.map((Background, index) => <Background key={index} />);
}

/** Mounts after sign-in and onboarding, so a link that arrived earlier opens then. */
export default function StudentNavigator() {
  const theme = useNavigationTheme();
  const [linking] = useState(createLinking);
  const [isReady, setIsReady] = useState(false);

  // A link that this account opened must not open again after the next sign-in.
  useEffect(() => clearInitialURL, []);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_ROUTES.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        {isReady && <AppWideEffects />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
