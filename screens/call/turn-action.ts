import type { IconName } from "@/components/ui/icon";
import type { CallController } from "@/lib/call/call-controller";
import { getCallStatus, type CallState } from "@/lib/call/call-state";
import type { en } from "@/locales/en";

interface TurnAction {
  name: keyof typeof en.call.actions;
  icon: IconName;
  /** Undefined while the action is unavailable. */
  run?: () => void;
}

/** Returns the action of the main button and of the magic tap. */
export function getTurnAction(state: CallState, controller: CallController): TurnAction {
  if (state.outcome) return { name: "showSummary", icon: "list", run: controller.endCall };
  switch (getCallStatus(state)) {
    case "paused":
      return { name: "resume", icon: "play", run: () => controller.setControls({ pauseReason: null }) };
    case "muted":
      return { name: "unmute", icon: "mic", run: controller.openTurn };
    case "waiting":
      return { name: "openTurn", icon: "mic", run: controller.openTurn };
    case "listening":
      return { name: "submitTurn", icon: "arrow-up", run: controller.submitSpokenTurn };
    case "speaking":
      return { name: "interrupt", icon: "mic", run: controller.openTurn };
    default:
      return { name: "interrupt", icon: "mic" };
  }
}
