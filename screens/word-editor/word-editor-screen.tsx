import { ScreenContainer } from "@/components/screen-container";

export function WordEditorScreen() {
  return <ScreenContainer />;
}
