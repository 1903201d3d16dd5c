import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useUser } from "@/hooks/use-account";
import { CallSetupScreen } from "@/screens/call-setup/call-setup-screen";
import { CallSummaryScreen } from "@/screens/call-summary/call-summary-screen";
import { CallTranscriptScreen } from "@/screens/call-summary/call-transcript-screen";
import { CallScreen } from "@/screens/call/call-screen";
import { CollectionDetailScreen } from "@/screens/collection-detail/collection-detail-screen";
import { ImportScreen } from "@/screens/import/import-screen";
import { LegalScreen } from "@/screens/legal/legal-screen";
import { ListenScreen } from "@/screens/listen/listen-screen";
import { OnboardingScreen } from "@/screens/onboarding/onboarding-screen";
import { PaywallScreen } from "@/screens/paywall/paywall-screen";
import { CreditsScreen } from "@/screens/settings/credits-screen";
import { DeleteAccountScreen } from "@/screens/settings/delete-account-screen";
import { StudyScreen } from "@/screens/study/study-screen";
import { TrickyWordsScreen } from "@/screens/study/tricky-words-screen";
import { WordEditorScreen } from "@/screens/word-editor/word-editor-screen";

import { MainTabs } from "./main-tabs";
import type { StackParams } from "./routes";

const Stack = createNativeStackNavigator<StackParams>();

// These screens have a close button. They are cards, not native modals, so that toasts stay above them.
const slideUpOptions: NativeStackNavigationOptions = { animation: "slide_from_bottom", gestureEnabled: false };

export function AccountStack() {
  const { isOnboarded } = useUser();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="CallSetup" component={CallSetupScreen} options={slideUpOptions} />
          <Stack.Screen name="Call" component={CallScreen} options={slideUpOptions} />
          <Stack.Screen name="CallSummary" component={CallSummaryScreen} />
          <Stack.Screen name="CallTranscript" component={CallTranscriptScreen} />
          <Stack.Screen name="Study" component={StudyScreen} options={slideUpOptions} />
          <Stack.Screen name="TrickyWords" component={TrickyWordsScreen} />
          <Stack.Screen name="Listen" component={ListenScreen} options={slideUpOptions} />
          <Stack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
          <Stack.Screen name="WordEditor" component={WordEditorScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Group navigationKey={isOnboarded ? "main" : "onboarding"}>
        <Stack.Screen name="Paywall" component={PaywallScreen} options={slideUpOptions} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
