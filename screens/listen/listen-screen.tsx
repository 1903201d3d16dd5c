import { ScreenContainer } from "@/components/screen-container";

export function ListenScreen() {
  return <ScreenContainer />;
}
