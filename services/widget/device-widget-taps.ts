import * as Linking from "expo-linking";

import { WIDGET_URL } from "@/widgets/widget-config";

export function subscribeToTaps(listener: () => void): () => void {
  function handleUrl(url: string | null) {
    if (url !== WIDGET_URL) return;
    Linking.clearInitialURL();
    listener();
  }
  const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
  handleUrl(Linking.getLinkingURL());
  return () => subscription.remove();
}
