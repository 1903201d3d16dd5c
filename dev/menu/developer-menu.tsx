import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { Sheet } from "@/components/ui/sheet";
import type { AppServices } from "@/services/app-services";

import type { FakeBilling } from "../billing/fake-billing";
import type { FakeNotifications } from "../notifications/fake-notifications";
import type { FakeWidget } from "../widget/fake-widget";
import { BillingControls } from "./billing-controls";
import { NotificationRecords } from "./notification-records";
import { WidgetRecord } from "./widget-record";

/** A phone uses the device's notifications and widget, so there the menu has only the store's controls. */
interface MenuServices {
  billing: FakeBilling;
  notifications: FakeNotifications | AppServices["notifications"];
  widget: FakeWidget | AppServices["widget"];
}

/** Renders nothing until it is opened. */
export function DeveloperMenu({ services: { billing, notifications, widget } }: { services: MenuServices }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  useEffect(() => subscribeToMenuTrigger(() => setIsOpen(true)), []);

  if (!isOpen) return null;
  return (
    <Sheet title="Developer menu" onClose={closeMenu}>
      <BillingControls billing={billing} />
      {"state" in widget && <WidgetRecord widget={widget} onTap={closeMenu} />}
      {"state" in notifications && <NotificationRecords notifications={notifications} onTap={closeMenu} />}
    </Sheet>
  );
}

/** Calls `listener` on F2 in the preview, and from an item of Expo's menu on a phone. Returns the function that unsubscribes. */
function subscribeToMenuTrigger(listener: () => void): () => void {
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
