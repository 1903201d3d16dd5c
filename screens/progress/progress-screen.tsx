import { ScreenContainer } from "@/components/screen-container";

export function ProgressScreen() {
  return <ScreenContainer />;
}
