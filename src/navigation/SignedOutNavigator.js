import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RegisterScreen } from '../screens/Register/RegisterScreen';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ROUTES.SignIn} component={SignInScreen} />
      <Stack.Screen name={ROUTES.Register} component={RegisterScreen} />
      <Stack.Screen name={ROUTES.ResetPassword} component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
