import { ScreenContainer } from "@/components/screen-container";

export function OnboardingScreen() {
  return <ScreenContainer />;
}
