import { create } from "zustand";

export interface Toast {
  message: string;
  isError: boolean;
}

export interface Choice<Value> {
  label: string;
  value: Value;
  look?: "primary" | "secondary" | "danger";
}

export interface Question<Value> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
  cancelLabel?: string;
}

export interface OpenQuestion extends Question<unknown> {
  answer: (choice: Choice<unknown> | null) => void;
}

export const useFeedback = create<{ toast: Toast | null; question: OpenQuestion | null }>(() => ({
  toast: null,
  question: null,
}));

export function toast(message: string): void {
  useFeedback.setState({ toast: { message, isError: false } });
}

export function toastError(error: unknown): void {
  useFeedback.setState({ toast: { message: (error as Error).message, isError: true } });
}

/** Asks in a dialog. Resolves to the chosen value, or to null when the user cancels. */
export function choose<Value>(question: Question<Value>): Promise<Value | null> {
  useFeedback.getState().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (choice: Choice<unknown> | null): void => {
      useFeedback.setState({ question: null });
      resolve(choice && (choice.value as Value));
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

interface Confirmation extends Omit<Question<true>, "choices"> {
  /** Names the action: "Delete", not "OK". */
  action: string;
  destructive?: boolean;
}

export async function confirm({ action, destructive, ...question }: Confirmation): Promise<boolean> {
  const choices = [{ label: action, value: true, look: destructive ? "danger" : "primary" } as const];
  return (await choose({ ...question, choices })) ?? false;
}
