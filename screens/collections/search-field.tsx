import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";

export function SearchField({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      accessibilityLabel={t("collections.clearSearch")}
      icon="close-circle"
      iconSize={20}
      color="muted"
      onPress={() => onChange("")}
    />
  );
  return (
    <TextField
      label={t("collections.search")}
      placeholder={t("collections.search")}
      isLabelHidden
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value ? clearButton : null}
    />
  );
}
