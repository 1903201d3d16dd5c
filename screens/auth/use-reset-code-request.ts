import { useMutation } from "@tanstack/react-query";

import { usePublicApi } from "@/hooks/use-session";
import type { PasswordResetRequest } from "@/lib/api/schema.gen";

export function useResetCodeRequest() {
  const api = usePublicApi();
  return useMutation({
    mutationFn: (body: Required<PasswordResetRequest>) => api.POST("/auth/password-reset", { body }),
  });
}
