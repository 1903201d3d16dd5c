import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionCard } from "@/components/ui/option-card";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { useEntitlement } from "@/hooks/use-account";
import { useIsScreenReaderEnabled } from "@/hooks/use-services";
import { CALL_LENGTHS_MINUTES, TURN_MODES, type CallChoices, type CallPreferences } from "@/lib/call/call-preferences";

const iconsByMode: Record<CallChoices["turnMode"], IconName> = {
  hands_free: "mic",
  manual: "hand-left",
  text: "keypad",
};

/** Shows the call's turn mode and length, and opens the sheet with all options. */
export function CallOptionsButton({ choices }: Pick<CallPreferences, "choices">) {
  const { t } = useTranslation();
  const { isSubscribed, freeLimits } = useEntitlement();
  const { lengthMinutes, turnMode, isFromMemory } = useStore(choices);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A screen reader would speak into a microphone that opens by itself.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const modes = TURN_MODES.filter((mode) => mode !== "hands_free" || !isScreenReaderEnabled);
  const selectedMode = modes.includes(turnMode) ? turnMode : "manual";
  const length = t("time.minutes", { count: isSubscribed ? lengthMinutes : freeLimits.trialCallMinutes });

  return (
    <>
      <Touchable
        accessibilityLabel={[length, t(`call.setup.turnModes.${selectedMode}`), t("call.setup.options")].join(", ")}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-1.5 rounded-control bg-primary-tint px-3"
      >
        <Icon name={iconsByMode[selectedMode]} size={18} color="primary" />
        <AppText variant="strong" color="primary" maxFontSizeMultiplier={1.3}>
          {length}
        </AppText>
        <Icon name="chevron-down" size={16} color="primary" />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t("call.setup.options")} onClose={() => setIsSheetOpen(false)}>
          {isSubscribed && (
            <Section title={t("call.setup.length")}>
              <SegmentedControl
                accessibilityLabel={t("call.setup.length")}
                options={CALL_LENGTHS_MINUTES.map((value) => ({ value, label: t("time.minutes", { count: value }) }))}
                value={lengthMinutes}
                onChange={(value) => choices.setState({ lengthMinutes: value })}
              />
            </Section>
          )}
          <Section title={t("call.setup.turnMode")}>
            <View role="radiogroup" accessibilityLabel={t("call.setup.turnMode")} className="gap-2">
              {modes.map((mode) => (
                <OptionCard
                  key={mode}
                  title={t(`call.setup.turnModes.${mode}`)}
                  subtitle={t(`call.setup.turnModeNotes.${mode}`)}
                  leading={<IconTile icon={iconsByMode[mode]} size={40} />}
                  isSelected={mode === selectedMode}
                  onSelect={() => choices.setState({ turnMode: mode })}
                  className="py-2.5"
                />
              ))}
            </View>
          </Section>
          <Section title={t("call.setup.words")}>
            <SegmentedControl
              accessibilityLabel={t("call.setup.words")}
              options={[
                { value: false, label: t("call.setup.showWords") },
                { value: true, label: t("call.setup.fromMemory") },
              ]}
              value={isFromMemory}
              onChange={(value) => choices.setState({ isFromMemory: value })}
            />
            <AppText variant="caption" color="muted" className="mt-2">
              {t("call.setup.fromMemoryNote")}
            </AppText>
          </Section>
          <Button label={t("common.done")} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
