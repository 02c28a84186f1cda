import { replaceEqualDeep, useMutation } from '@tanstack/react-query';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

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

type Call<Input> = { input: Input };

/**
 * If the work fails, the user is told under this title. Asking for the same again while it is
 * under way does nothing, since a double tap can beat the render that disables its button.
 */
export function useAction<Input = void>(
  failureTitle: string,
  work: (input: Input) => Promise<unknown>
): Work<Input> {
  const underWay = useRef<Call<Input> | null>(null);
  const [ended, setEnded] = useState<Call<Input>>();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ input }: Call<Input>) => work(input),
    onError: (error) => void tell(failureTitle, explainError(error)),
    onSettled: (_result, _error, call) => {
      if (call === underWay.current) setEnded(call);
    },
  });
  // Only now: until the screen shows the outcome, a tap would still act on what was there before.
  useLayoutEffect(() => {
    if (underWay.current === ended) underWay.current = null;
  }, [ended]);

  const run = useCallback(
    (input: Input) => {
      const last = underWay.current;
      if (last && replaceEqualDeep(last.input, input) === last.input) return;
      mutate((underWay.current = { input }));
    },
    [mutate]
  );
  return { run, busy: isPending };
}
