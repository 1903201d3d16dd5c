import { ScreenContainer } from "@/components/screen-container";

export function CollectionDetailScreen() {
  return <ScreenContainer />;
}
