import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useProfileRefresh } from '../api/account';
import { useServerClockSync } from '../api/time';
import CodeEntryScreen from '../screens/Auth/CodeEntryScreen';
import OnboardingScreen from '../screens/Auth/OnboardingScreen';
import ProfileLoadingScreen from '../screens/Auth/ProfileLoadingScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import RulesScreen from '../screens/Profile/RulesScreen';
import { useAuthStore, useProfile } from '../stores/authStore';
import StudentNavigator from './StudentNavigator';
import useNavigationTheme from './useNavigationTheme';

const Stack = createNativeStackNavigator();

function EntryStack({ children }) {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInNavigator() {
  useProfileRefresh();
  useServerClockSync();
  const profile = useProfile();

  if (profile?.isOnboarded) return <StudentNavigator />;
  return (
    <EntryStack>
      {profile ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
      )}
    </EntryStack>
  );
}

export default function RootNavigator() {
  const isSignedIn = useAuthStore((state) => state.token !== null);

  if (isSignedIn) return <SignedInNavigator />;
  return (
    <EntryStack>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="Rules" component={RulesScreen} />
    </EntryStack>
  );
}
