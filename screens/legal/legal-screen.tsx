import { ScreenContainer } from "@/components/screen-container";

export function LegalScreen() {
  return <ScreenContainer />;
}
