import type { ReactElement, ReactNode } from 'react';

import { Page } from '@/shared/ui/Page';

export function ImportFrame({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Page title="Import Footprints" back footer={footer}>
      {children}
    </Page>
  );
}
