import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";

const GUIDES = [
  { id: "quizlet", icon: "albums", hue: "primary" },
  { id: "anki", icon: "star", hue: "cyan" },
  { id: "googleTranslate", icon: "language", hue: "secondary" },
  { id: "spreadsheet", icon: "grid", hue: "success" },
] as const;
const STEP_NUMBERS = [1, 2, 3] as const;

type GuideId = (typeof GUIDES)[number]["id"];

export function ExportGuides() {
  const { t } = useTranslation();
  const [openGuideId, setOpenGuideId] = useState<GuideId | null>(null);
  return (
    <Section title={t("importWords.guidesTitle")}>
      <ListCard>
        {GUIDES.map(({ id, icon, hue }) => (
          <ListRow
            key={id}
            title={t(`importWords.guides.${id}.name`)}
            leading={<IconTile icon={icon} hue={hue} size={32} />}
            onPress={() => setOpenGuideId(id)}
          />
        ))}
      </ListCard>
      {openGuideId && <GuideSheet guideId={openGuideId} onClose={() => setOpenGuideId(null)} />}
    </Section>
  );
}

function GuideSheet({ guideId, onClose }: { guideId: GuideId; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`importWords.guides.${guideId}.name`)} onClose={onClose}>
      {STEP_NUMBERS.map((stepNumber) => (
        <View key={stepNumber} accessible className="flex-row items-center gap-3">
          <View className="min-h-9 min-w-9 items-center justify-center rounded-full bg-primary-tint">
            <AppText variant="strong" color="primary">
              {stepNumber}
            </AppText>
          </View>
          <AppText className="flex-1">{t(`importWords.guides.${guideId}.step${stepNumber}`)}</AppText>
        </View>
      ))}
      <Button label={t("common.done")} variant="neutral" className="mt-2" onPress={onClose} />
    </Sheet>
  );
}
