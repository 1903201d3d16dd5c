import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useContext } from "react";
import { useStore } from "zustand";

import { ErrorNotice } from "@/components/error-notice";
import { AppText } from "@/components/ui/app-text";
import { AccountContext } from "@/hooks/use-account";
import { entitlementStatusValues } from "@/lib/api/schema.gen";

import type { FakeBilling, FakeBillingState } from "../billing/fake-billing";
import { ChoiceGroup } from "./choice-group";

const outcomes: FakeBillingState["outcome"][] = [
  "purchased",
  "pending",
  "cancelled",
  "failed",
  "unavailable",
  "hanging",
  "otherAccount",
];

export function BillingControls({ billing }: { billing: FakeBilling }) {
  const account = useContext(AccountContext);
  const queryClient = useQueryClient();
  const state = useStore(billing.state);
  const update = useMutation({
    async mutationFn(changes: Partial<FakeBillingState>) {
      billing.state.setState(changes);
      await queryClient.resetQueries({ queryKey: ["products"] });
      await account?.entitlement.refresh();
    },
  });

  return (
    <>
      <ChoiceGroup
        title="Store outcome"
        values={outcomes}
        selectedValue={state.outcome}
        onSelect={(outcome) => update.mutate({ outcome })}
      />
      <ChoiceGroup
        title="Subscription status"
        values={entitlementStatusValues}
        selectedValue={state.status}
        onSelect={(status) => update.mutate({ status })}
      />
      <AppText variant="caption" color="muted">
        Subscription management requests: {state.managementOpenCount}
      </AppText>
      <ErrorNotice error={update.error} />
    </>
  );
}
