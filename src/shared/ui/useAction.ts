import { useMutation } from '@tanstack/react-query';

import { tell } from './dialog';

export function explainError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return /disk is full|no space left|enough space|out of space|ENOSPC|quota/i.test(
    message
  )
    ? 'The phone’s storage is full. Free some space and try again.'
    : message;
}

/** Work that a tap starts. */
export type Work<Input = void> = { run(input: Input): void; busy: boolean };

/** If the work fails, the user is told under this title. */
export function useAction<Input = void>(
  failureTitle: string,
  work: (input: Input) => Promise<unknown>
): Work<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    onError: (error) => void tell(failureTitle, explainError(error)),
  });
  return { run: mutate, busy: isPending };
}
