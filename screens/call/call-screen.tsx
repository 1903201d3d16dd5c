import { ScreenContainer } from "@/components/screen-container";

export function CallScreen() {
  return <ScreenContainer />;
}
