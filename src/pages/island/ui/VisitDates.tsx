import type { ReactElement } from 'react';

import { formatMoment, type LocalMoment } from '@/shared/format/dates';
import type { Formats } from '@/shared/format/measures';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { Text } from '@/shared/ui/Text';

import type { VisitEnds } from '../lib/visitDates';

interface Props {
  dates: VisitEnds<LocalMoment> | null;
  formats: Formats;
}

export function VisitDates({ dates, formats }: Props): ReactElement {
  const dateOf = (end: LocalMoment) => formatMoment(end, 'shortDate', formats);
  return dates ? (
    <RowGroup>
      <Row label="First visit" value={dateOf(dates.first)} />
      <Row label="Last visit" value={dateOf(dates.last)} />
    </RowGroup>
  ) : (
    <Text tone="faint">
      Not visited yet. Once you pass through, your streets appear here.
    </Text>
  );
}
