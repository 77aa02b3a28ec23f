import { messageOf } from "@event-organizer/door";
import { create } from "zustand";

interface Toast {
  message: string;
  tone: "success" | "accent" | "danger";
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast["tone"] = "success"): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function showError(error: unknown): void {
  showToast(messageOf(error), "danger");
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
