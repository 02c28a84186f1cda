import { create } from 'zustand';

import type { ButtonKind } from './Button';

export interface Question<Value = unknown> {
  title: string;
  detail?: string;
  choices: { label: string; value: Value; kind?: ButtonKind }[];
  dismissLabel?: string;
}

interface OpenQuestion extends Question {
  answer(value: unknown): void;
}

export const useOpenQuestion = create<OpenQuestion | null>(() => null);

/** Shows a sheet of choices. Dismissing it answers null. */
export function ask<const Value>(
  question: Question<Value>
): Promise<Value | null> {
  useOpenQuestion.getState()?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: unknown) => {
      useOpenQuestion.setState(null, true);
      resolve(value as Value | null);
    };
    useOpenQuestion.setState({ ...question, answer }, true);
  });
}

export async function confirm(question: {
  title: string;
  detail: string;
  label: string;
}): Promise<boolean> {
  const { title, detail, label } = question;
  return (
    (await ask({ title, detail, choices: [{ label, value: true }] })) === true
  );
}

export async function tell(title: string, detail: string): Promise<void> {
  await ask({ title, detail, choices: [], dismissLabel: 'OK' });
}
