import { useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { ColorName } from "@/theme.config";

const MAX_LINE_COUNT = 2;

/** From largest to smallest, each with its average character width in points. */
const SIZES = [
  { variant: "display", characterWidth: 22 },
  { variant: "title", characterWidth: 17 },
  { variant: "heading", characterWidth: 13 },
] as const;

interface PromptTextProps {
  text: string;
  lang: string | null;
  maxVariant?: (typeof SIZES)[number]["variant"];
  color?: ColorName;
  /** The screen width that gutters, card padding or an audio button take from the text. */
  reservedWidth?: number;
}

/** A term or translation in the largest size that fits on two lines without breaking a word. */
export function PromptText({ text, lang, maxVariant = "display", color, reservedWidth = 96 }: PromptTextProps) {
  const lineWidth = useWindowDimensions().width - reservedWidth;
  const lineLength = Math.max(text.length / MAX_LINE_COUNT, ...text.split(" ").map((token) => token.length));
  const allowedSizes = SIZES.slice(SIZES.findIndex(({ variant }) => variant === maxVariant));
  const size = allowedSizes.find(({ characterWidth }) => lineLength * characterWidth <= lineWidth);
  return (
    <AppText
      variant={size?.variant ?? "subheading"}
      color={color}
      accessibilityLanguage={lang ?? undefined}
      className="max-w-full shrink text-center"
    >
      {text}
    </AppText>
  );
}
