import { ScreenContainer } from "@/components/screen-container";

export function CollectionsScreen() {
  return <ScreenContainer />;
}
