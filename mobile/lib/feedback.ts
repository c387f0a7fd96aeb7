import { createStore } from './store';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Notice {
  text: string;
  tone: 'green' | 'red';
  untilMs: number;
}

const TOAST_MS = 4000;

export const openQuestion = createStore<(Question & { answer: (yes: boolean) => void }) | null>(
  null,
);
export const lastNotice = createStore<Notice | null>(null);

export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      openQuestion.set(null);
      resolve(yes);
    };
    openQuestion.set({ ...question, answer });
  });
}

export function toast(text: string, tone: Notice['tone'] = 'green'): void {
  lastNotice.set({ text, tone, untilMs: Date.now() + TOAST_MS });
}
