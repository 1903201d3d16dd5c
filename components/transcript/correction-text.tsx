import { upperFirst } from "es-toolkit";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import type { Correction, TargetLanguage } from "@/lib/api/schema.gen";
import { markCorrection } from "@/lib/call/mark-correction";

const propsByChange = {
  none: { className: "text-[16px]" },
  removed: { color: "error", className: "text-[16px] line-through" },
  added: { color: "success", variant: "strong" },
} as const;

interface CorrectionTextProps {
  correction: Omit<Correction, "turnId">;
  lang: TargetLanguage;
}

/** The learner's clause with the change marked in place, and its explanation. */
export function CorrectionText({ correction, lang }: CorrectionTextProps) {
  const { t } = useTranslation();
  const { originalText, correctedText, explanation } = correction;
  return (
    <>
      <AppText
        accessibilityLabel={t("call.correctionLabel", { correctedText: upperFirst(correctedText), originalText })}
        accessibilityLanguage={lang}
      >
        {markCorrection(correction).map(({ text, change }, index) => (
          <Fragment key={index}>
            {index > 0 && " "}
            <AppText {...propsByChange[change]}>{text}</AppText>
          </Fragment>
        ))}
      </AppText>
      {explanation ? (
        <AppText variant="caption" color="muted" className="mt-0.5">
          {explanation}
        </AppText>
      ) : null}
    </>
  );
}
