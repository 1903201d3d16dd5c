import { ScreenContainer } from "@/components/screen-container";

export function DeleteAccountScreen() {
  return <ScreenContainer />;
}
