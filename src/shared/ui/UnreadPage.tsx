import type { UseQueryResult } from '@tanstack/react-query';
import { MapPinOff } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Page, PageBody } from './Page';
import { Skeleton } from './Skeleton';
import { ReadFailed, StateMessage } from './StateMessage';

/** The states of a screen whose read has not answered, or has answered null. */
export type Unread =
  { kind: 'loading' | 'deleted' } | { kind: 'failed'; retry(): void };

export function unreadOf({ data, isError, refetch }: UseQueryResult): Unread {
  if (isError) return { kind: 'failed', retry: refetch };
  return { kind: data === null ? 'deleted' : 'loading' };
}

export function UnreadPage({
  state,
  what,
}: {
  state: Unread;
  what: string;
}): ReactElement {
  return (
    <Page title="" back>
      <PageBody>
        {state.kind === 'failed' ? (
          <ReadFailed what={`the ${what}`} onRetry={state.retry} />
        ) : state.kind === 'deleted' ? (
          <StateMessage
            icon={MapPinOff}
            title={`This ${what} was deleted`}
            detail="Go back to see the others."
          />
        ) : (
          <Skeleton blocks={['h-cover', 'h-8 w-2/3', 'h-emblem']} />
        )}
      </PageBody>
    </Page>
  );
}
