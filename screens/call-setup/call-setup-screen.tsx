import { ScreenContainer } from "@/components/screen-container";

export function CallSetupScreen() {
  return <ScreenContainer />;
}
