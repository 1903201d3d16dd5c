/** @jsxImportSource react */
import { FlexWidget, TextWidget } from "react-native-android-widget";

import type { WidgetContent } from "@/services/widget/widget-service";
import { borderRadii, fontFamilies } from "@/theme.config";

import { WIDGET_URL, widgetColors } from "./widget-config";

const regularText = { color: widgetColors.text, fontFamily: fontFamilies.inter };
const boldText = { color: widgetColors.text, fontFamily: fontFamilies["inter-bold"] };

/** The library draws these elements into an image without React, so they can use no hooks. */
export function renderAndroidWidget({ caption, title, subtitle }: WidgetContent) {
  return (
    <FlexWidget
      accessibilityLabel={`${caption}, ${title}, ${subtitle}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "space-between",
        padding: 16,
        borderRadius: borderRadii.sheet,
        backgroundGradient: { from: widgetColors.gradientStart, to: widgetColors.gradientEnd, orientation: "TL_BR" },
      }}
    >
      <TextWidget text={caption} maxLines={1} truncate="END" style={{ ...boldText, fontSize: 13 }} />
      <FlexWidget style={{ width: "match_parent" }}>
        <TextWidget text={title} maxLines={2} truncate="END" style={{ ...boldText, fontSize: 20 }} />
        <TextWidget text={subtitle} maxLines={2} truncate="END" style={{ ...regularText, fontSize: 13 }} />
      </FlexWidget>
    </FlexWidget>
  );
}
