import { ScreenContainer } from "@/components/screen-container";

export function CreditsScreen() {
  return <ScreenContainer />;
}
