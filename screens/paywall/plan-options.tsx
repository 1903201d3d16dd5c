import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RadioButton } from "@/components/ui/radio-button";
import { getAnnualSavingPercent, type ProductsByPeriod } from "@/lib/entitlement/products";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Product } from "@/services/billing/billing-service";

export interface PlanOptionsProps {
  products: ProductsByPeriod;
  period: Product["period"];
  onSelectPeriod: (period: Product["period"]) => void;
}

export function PlanOptions({ products, period, onSelectPeriod }: PlanOptionsProps) {
  const { t } = useTranslation();
  const percent = getAnnualSavingPercent(products);
  return (
    <View
      role="radiogroup"
      accessibilityLabel={t("paywall.plan")}
      className="mt-2 flex-row flex-wrap gap-x-2.5 gap-y-4"
    >
      {[products.month, products.year].map((product) => (
        <PlanOption
          key={product.id}
          product={product}
          badge={product.period === "year" && percent > 0 ? t("paywall.saving", { percent }) : undefined}
          isSelected={product.period === period}
          onSelect={() => onSelectPeriod(product.period)}
        />
      ))}
    </View>
  );
}

interface PlanOptionProps {
  product: Product;
  badge: string | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

function PlanOption({ product, badge, isSelected, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const name = t(`paywall.plans.${product.period}.name`);
  const frequency = t(`paywall.plans.${product.period}.frequency`);
  return (
    <RadioButton
      isSelected={isSelected}
      accessibilityLabel={compact([name, `${product.displayPrice} ${frequency}`, badge]).join(", ")}
      onSelect={onSelect}
      className={mergeClasses(
        "min-w-[47%] grow rounded-option border-2 px-3.5 py-3.5",
        isSelected ? "border-primary bg-primary-tint" : "border-border bg-surface",
      )}
    >
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="heading">{product.displayPrice}</AppText>
      <AppText variant="caption" color="muted">
        {frequency}
      </AppText>
      {badge ? (
        <View className="absolute -top-3.5 right-3 rounded-full bg-primary-fill px-2.5 py-[3px]">
          <AppText variant="captionStrong" color="on-fill" maxFontSizeMultiplier={1.3}>
            {badge}
          </AppText>
        </View>
      ) : null}
    </RadioButton>
  );
}
