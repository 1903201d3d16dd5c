import { useMutation } from "@tanstack/react-query";

import { usePublicApi } from "@/hooks/use-session";

export function useResetCodeRequest() {
  const api = usePublicApi();
  return useMutation({ mutationFn: (email: string) => api.POST("/auth/password-reset", { body: { email } }) });
}
