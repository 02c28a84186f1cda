import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Page, PageBody } from './Page';
import { Skeleton } from './Skeleton';
import { ReadFailed } from './StateMessage';

/** The states of a screen whose read has not answered. */
export type Unread = { kind: 'loading' } | { kind: 'failed'; retry(): void };

export const unreadOf = ({ isError, refetch }: UseQueryResult): Unread =>
  isError ? { kind: 'failed', retry: refetch } : { kind: 'loading' };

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
          <ReadFailed what={what} onRetry={state.retry} />
        ) : (
          <Skeleton blocks={['h-cover', 'h-8 w-2/3', 'h-emblem']} />
        )}
      </PageBody>
    </Page>
  );
}
