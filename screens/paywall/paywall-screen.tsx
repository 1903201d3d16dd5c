import { ScreenContainer } from "@/components/screen-container";

export function PaywallScreen() {
  return <ScreenContainer />;
}
