import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "./ui/button";

const legalDocuments = ["terms", "privacy"] as const;

/** A row of links to the terms and the privacy policy. Children come first in the row. */
export function LegalLinks({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {children}
      {legalDocuments.map((document) => (
        <Button
          key={document}
          label={t(`auth.${document}`)}
          variant="plain"
          size="compact"
          onPress={() => navigation.navigate("Legal", { document })}
        />
      ))}
    </View>
  );
}
