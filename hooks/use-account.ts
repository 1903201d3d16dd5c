import { invariant } from "es-toolkit";
import { createContext, useContext, useMemo } from "react";
import { useStore } from "zustand";

import type { Account } from "@/lib/account/account";
import type { User } from "@/lib/api/schema.gen";
import type { StudyScope } from "@/lib/words/study-scope";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  invariant(account, "useAccount requires an AccountContext provider");
  return account;
}

export function useUser(): User {
  return useStore(useAccount().profile.state, (state) => state.user);
}

export function useEntitlement() {
  const { entitlement, isSubscribed } = useStore(useAccount().entitlement.state);
  return { ...entitlement, isSubscribed };
}

/** Returns which words the learner may study. The object changes only when one of its values does. */
export function useStudyScope(): StudyScope {
  const { targetLang, level } = useUser();
  const { isSubscribed, freeCollectionId, freeLimits } = useEntitlement();
  const { ownWordCount } = freeLimits;
  return useMemo(
    () => ({ targetLang, level, limits: isSubscribed ? null : { freeCollectionId, ownWordCount } }),
    [targetLang, level, isSubscribed, freeCollectionId, ownWordCount],
  );
}
