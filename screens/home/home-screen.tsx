import { ScreenContainer } from "@/components/screen-container";

export function HomeScreen() {
  return <ScreenContainer />;
}
