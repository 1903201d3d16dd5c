import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";

import type { FakeWidget } from "../widget/fake-widget";

/** Shows the widget's current content. Pressing it simulates a tap on the widget. */
export function WidgetRecord({ widget, onTap }: { widget: FakeWidget; onTap: () => void }) {
  const content = useStore(widget.state, widget.getContent);

  function simulateTap() {
    onTap();
    widget.emitTap();
  }

  return (
    <Section title="Widget">
      {content ? (
        <ListCard>
          <ListRow title={content.title} subtitle={content.subtitle} value={content.caption} onPress={simulateTap} />
        </ListCard>
      ) : (
        <AppText color="muted">No timeline</AppText>
      )}
    </Section>
  );
}
