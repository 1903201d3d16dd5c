import { invariant } from "es-toolkit";
import { createContext, useContext } from "react";

export interface ToastActions {
  showSuccess(message: string): void;
  showInfo(message: string): void;
  /** Shows the translated message of `error`. */
  showError(error: unknown): void;
}

export const ToastContext = createContext<ToastActions | null>(null);

/** For the result of an action that has no place on the screen. A sheet covers a toast, so it uses a Notice. */
export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  invariant(actions, "useToast requires a ToastProvider");
  return actions;
}
