import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

import type { ButtonKind } from './Button';

export interface Question<Value = unknown> {
  title: string;
  detail?: string;
  /** Choices with icons are shown as a plain list. */
  choices: {
    label: string;
    value: Value;
    kind?: ButtonKind;
    icon?: LucideIcon;
  }[];
  dismissLabel?: string;
}

interface OpenQuestion extends Question {
  answer(value: unknown): void;
}

export const useOpenQuestion = create<OpenQuestion | null>(() => null);

/** The one on show, then those that wait for it. */
const queue: OpenQuestion[] = [];

/**
 * Shows a sheet of choices. Dismissing it answers null. It dismisses an earlier
 * question, which is stale by now, but waits for a message, which may tell of a failure.
 */
export function ask<const Value>(
  question: Question<Value>
): Promise<Value | null> {
  const { title, detail } = question;
  queue
    .filter(
      (earlier) =>
        earlier.choices.length > 0 ||
        (earlier.title === title && earlier.detail === detail)
    )
    .forEach((earlier) => earlier.answer(null));
  const showFirst = () => useOpenQuestion.setState(queue[0] ?? null, true);
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer(value) {
        if (queue.includes(open)) queue.splice(queue.indexOf(open), 1);
        showFirst();
        resolve(value as Value | null);
      },
    };
    queue.push(open);
    showFirst();
  });
}

export async function confirm({
  label,
  ...question
}: {
  title: string;
  detail: string;
  label: string;
  /** For a question about giving something up, where "Cancel" could mean yes. */
  dismissLabel?: string;
}): Promise<boolean> {
  return (
    (await ask({ ...question, choices: [{ label, value: true }] })) === true
  );
}

export async function tell(title: string, detail: string): Promise<void> {
  await ask({ title, detail, choices: [], dismissLabel: 'OK' });
}
