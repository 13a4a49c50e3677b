import { createStackNavigator } from '@react-navigation/stack';
import { CredentialsScreen } from '../screens/auth/CredentialsScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { LandingScreen } from '../screens/auth/LandingScreen';
import type { AuthRoutes } from './routes';
import { STACK_OPTIONS, ThemedNavigation } from './ThemedNavigation';

const Stack = createStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <ThemedNavigation>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Landing" component={LandingScreen} />
        <Stack.Screen name="Credentials" component={CredentialsScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </ThemedNavigation>
  );
}
