import type { IconName } from "@/components/ui/icon";
import type { Verdict } from "@/lib/study/evaluate-response";
import type { Hue } from "@/theme.config";

export const VERDICT_STYLES: Record<Verdict, { hue: Hue; icon: IconName }> = {
  correct: { hue: "success", icon: "checkmark-circle" },
  synonym: { hue: "success", icon: "checkmark-circle" },
  accent: { hue: "warning", icon: "alert-circle" },
  typo: { hue: "warning", icon: "alert-circle" },
  wrong: { hue: "error", icon: "close-circle" },
  skipped: { hue: "primary", icon: "bulb" },
};
