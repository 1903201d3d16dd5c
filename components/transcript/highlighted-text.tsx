import type { ComponentProps } from "react";

import { AppText } from "@/components/ui/app-text";
import { highlightTerms } from "@/lib/call/highlight-terms";

type TextStyleProps = Pick<ComponentProps<typeof AppText>, "variant" | "color" | "className">;

/** The content of an AppText: `text`, with the style props applied to each occurrence of `terms`. */
export function HighlightedText({ text, terms, ...styleProps }: TextStyleProps & { text: string; terms: string[] }) {
  return highlightTerms(text, terms).map((segment, index) =>
    segment.isHighlighted ? (
      <AppText key={index} {...styleProps}>
        {segment.text}
      </AppText>
    ) : (
      segment.text
    ),
  );
}
