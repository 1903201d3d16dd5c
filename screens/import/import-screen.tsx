import { ScreenContainer } from "@/components/screen-container";

export function ImportScreen() {
  return <ScreenContainer />;
}
