import { ScreenContainer } from "@/components/screen-container";

export function SettingsScreen() {
  return <ScreenContainer />;
}
