import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Call, Scenario } from "@/lib/api/schema.gen";
import type { QueueOptions } from "@/lib/review/study-queue";

export type TabParams = {
  Home: undefined;
  Collections: undefined;
  Progress: undefined;
  Settings: undefined;
};

/** The limit that opened the Paywall, if the previous screen does not state it. */
export type PaywallReason = "wordLimit" | "import" | "listen" | "download" | "widget";

export type StackParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { email: string } | undefined;
  PasswordReset: { email: string };
  NewPassword: { email: string; resetId: string };
  Legal: { document: "terms" | "privacy" };
  Onboarding: undefined;
  Paywall: { reason?: PaywallReason } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `missionId` takes precedence over `scenario`. `wordIds` are suggested before any other word. */
  CallSetup: { missionId?: string; scenario?: Scenario; wordIds?: string[] } | undefined;
  Call: { call: Call; isManual: boolean; isFromMemory: boolean };
  CallSummary: { callId: string; unsentText?: string | null };
  CallTranscript: { callId: string };
  /** `isPlanStep` makes the summary continue the daily plan. The screen sets `hasCard`, until the session ends. */
  Study: (QueueOptions & { isPlanStep?: boolean; hasCard?: boolean }) | undefined;
  TrickyWords: undefined;
  Listen: { collectionId: string };
  CollectionDetail: { collectionId: string };
  /** `term` is the initial term of a new word. */
  WordEditor: { collectionId: string; wordId?: string; term?: string };
  Import: { collectionId: string } | undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
