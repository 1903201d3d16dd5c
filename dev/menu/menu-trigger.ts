import { registerDevMenuItems } from "expo-dev-client";
import { Platform } from "react-native";

/** Calls `listener` on F2 in the preview, and from an item of Expo's menu on a phone. Returns the function that unsubscribes. */
export function subscribeToMenuTrigger(listener: () => void): () => void {
  if (Platform.OS === "web") {
    const handleKeyDown = (event: KeyboardEvent) => {
      if (event.key === "F2") listener();
    };
    // React Native Web stops the propagation of key events in a text field.
    document.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => document.removeEventListener("keydown", handleKeyDown, { capture: true });
  }
  void registerDevMenuItems([{ name: "Dilo developer menu", callback: listener, shouldCollapse: true }]);
  return () => void registerDevMenuItems([]);
}
