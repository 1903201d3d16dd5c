import { upperFirst } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/option-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { SEPARATORS, type Separator } from "@/lib/import/separators";

interface SeparatorButtonProps {
  separator: Separator;
  onSelect: (separator: Separator) => void;
}

export function SeparatorButton({ separator, onSelect }: SeparatorButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        accessibilityLabel={t("importWords.separator")}
        icon="options-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t("importWords.separatorTitle")}
          options={SEPARATORS.map((value) => ({ value, title: upperFirst(t(`importWords.separators.${value}`)) }))}
          selectedValue={separator}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
