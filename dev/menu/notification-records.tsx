import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";

import type { FakeNotifications } from "../notifications/fake-notifications";
import { ChoiceGroup } from "./choice-group";

/** Lists the scheduled notifications. Pressing one simulates a tap on it. */
export function NotificationRecords({ notifications, onTap }: { notifications: FakeNotifications; onTap: () => void }) {
  const state = useStore(notifications.state);

  function simulateTap() {
    onTap();
    notifications.emitTap();
  }

  return (
    <>
      <ChoiceGroup
        title="Notification permission"
        values={["undetermined", "granted", "denied"]}
        selectedValue={state.permission}
        onSelect={(permission) => notifications.state.setState({ permission })}
      />
      <Section title="Scheduled notifications">
        {state.scheduled.length === 0 && <AppText color="muted">None</AppText>}
        <ListCard>
          {state.scheduled.map(({ localDate, time, title, body }) => (
            <ListRow key={localDate} title={title} subtitle={`${localDate} ${time} · ${body}`} onPress={simulateTap} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
