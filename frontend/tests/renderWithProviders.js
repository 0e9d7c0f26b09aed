import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import { ServicesContext } from '../services/ServicesContext';
import { setTokenStorage } from '../stores/authStore';
import { createFakeServices } from './fakeServices';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/**
 * Renders `Component` as a screen above an empty one, for a signed-in student.
 * `onNavigate` receives `{ name, params }` for each navigation to another screen.
 */
export function renderScreen(Component, { params, services = createFakeServices() } = {}) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();
  setTokenStorage(services.tokenStorage);

  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
          onUnhandledAction={({ payload }) => onNavigate({ name: payload?.name, params: payload?.params })}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={EmptyScreen} />
            <Stack.Screen name="Subject" component={Component} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { services, queryClient, navigationRef, onNavigate };
}

export function renderWithProviders(element, options) {
  return renderScreen(() => element, options);
}
