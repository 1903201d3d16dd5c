import { View } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";

import { AppText } from "./ui/app-text";
import { Icon } from "./ui/icon";
import { PopView } from "./ui/pop-view";

const stylesByState = {
  unused: { className: "border-white/20 bg-neutral-fill", icon: "ellipse-outline", color: "foreground" },
  prompted: { className: "border-warning-outline bg-warning-tint", icon: "radio-button-on", color: "warning" },
  used: { className: "border-success-outline bg-success-tint", icon: "checkmark-circle", color: "success" },
} as const;

interface WordChipProps {
  term: string;
  isUsed: boolean;
  /** The tutor's current line asks for the word. */
  isPrompted?: boolean;
  /** `term` is the translation of a word that the learner has to recall. */
  isCue?: boolean;
}

/** A suggested word. It scales up briefly when `isUsed` becomes true. */
export function WordChip({ term, isUsed, isPrompted = false, isCue = false }: WordChipProps) {
  const unusedState = isPrompted ? "prompted" : "unused";
  const { className, icon, color } = stylesByState[isUsed ? "used" : unusedState];

  return (
    <PopView isActive={isUsed}>
      <View
        className={mergeClasses(
          "min-h-9 flex-row items-center gap-1.5 rounded-card border py-1 pl-2.5 pr-3",
          isCue ? "border-dashed" : "border-solid",
          className,
        )}
      >
        <Icon name={icon} size={18} color={color} />
        <AppText variant="bodyStrong" color={color} className="shrink">
          {term}
        </AppText>
      </View>
    </PopView>
  );
}
