import { ScreenContainer } from "@/components/screen-container";

export function StudyScreen() {
  return <ScreenContainer />;
}
