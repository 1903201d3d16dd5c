import { ScreenContainer } from "@/components/screen-container";

export function CallSummaryScreen() {
  return <ScreenContainer />;
}
