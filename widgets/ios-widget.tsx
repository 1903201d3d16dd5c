/** @jsxImportSource react */
import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";

import type { WidgetContent } from "@/services/widget/widget-service";

import { WIDGET_NAME, type widgetColors } from "./widget-config";

/** The props are stored in UserDefaults, which accepts no null. The system's placeholder has no props. */
interface IosWidgetProps {
  content?: WidgetContent;
  colors?: typeof widgetColors;
  url?: string;
}

// The "widget" directive compiles this function to source text for the widget extension's own JavaScript runtime.
// It can use only its arguments and the exports of @expo/ui.
function IosWidget({ content, colors, url }: IosWidgetProps, environment: WidgetEnvironment) {
  "widget";
  if (!content || !colors || !url) return <Spacer modifiers={[containerBackground("clear", "widget")]} />;

  const { kind, caption, title, subtitle } = content;

  if (environment.widgetFamily === "accessoryInline") {
    return (
      <HStack modifiers={[containerBackground("clear", "widget"), widgetURL(url)]}>
        <Text>{kind === "word" ? `${title} · ${subtitle}` : title}</Text>
      </HStack>
    );
  }

  const fullFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" });

  if (environment.widgetFamily === "accessoryRectangular") {
    return (
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[fullFrame, accessibilityElement("combine"), containerBackground("clear", "widget"), widgetURL(url)]}
      >
        <Text modifiers={[font({ textStyle: "headline" }), lineLimit(2), minimumScaleFactor(0.7)]}>{title}</Text>
        <Text modifiers={[font({ textStyle: "subheadline" }), lineLimit(2), minimumScaleFactor(0.8)]}>{subtitle}</Text>
      </VStack>
    );
  }

  const symbols = {
    word: "rectangle.stack.fill",
    nothingDue: "checkmark.circle.fill",
    locked: "lock.fill",
    signedOut: "person.crop.circle.fill",
  } as const;
  const gradient = {
    type: "linearGradient" as const,
    colors: [colors.gradientStart, colors.gradientEnd],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  // iOS 16 has neither content margins nor container backgrounds.
  const hasContainerBackground = environment.widgetContentMargins !== undefined;

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        padding({ all: 16 }),
        fullFrame,
        foregroundStyle(colors.text),
        accessibilityElement("combine"),
        hasContainerBackground ? containerBackground(gradient, "widget") : background(gradient),
        widgetURL(url),
      ]}
    >
      <HStack spacing={6}>
        <Image systemName={symbols[kind]} size={14} />
        <Text modifiers={[font({ textStyle: "footnote", weight: "semibold" }), lineLimit(1)]}>{caption}</Text>
      </HStack>
      <Spacer />
      <Text modifiers={[font({ textStyle: "title3", weight: "bold" }), lineLimit(2), minimumScaleFactor(0.6)]}>
        {title}
      </Text>
      <Text modifiers={[font({ textStyle: "footnote" }), lineLimit(2)]}>{subtitle}</Text>
    </VStack>
  );
}

export const iosWidget = createWidget(WIDGET_NAME, IosWidget);
