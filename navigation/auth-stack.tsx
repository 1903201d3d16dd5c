import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useSignOutCleanup } from "@/hooks/use-sign-out-cleanup";
import { NewPasswordScreen } from "@/screens/auth/new-password-screen";
import { PasswordResetScreen } from "@/screens/auth/password-reset-screen";
import { SignInScreen } from "@/screens/auth/sign-in-screen";
import { SignUpScreen } from "@/screens/auth/sign-up-screen";
import { WelcomeScreen } from "@/screens/auth/welcome-screen";
import { LegalScreen } from "@/screens/legal/legal-screen";

import type { StackParams } from "./routes";

const Stack = createNativeStackNavigator<StackParams>();

export function AuthStack() {
  useSignOutCleanup();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
