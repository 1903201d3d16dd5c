import { ScreenContainer } from "@/components/screen-container";

export function CallTranscriptScreen() {
  return <ScreenContainer />;
}
