import { FileX } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { formatNumber } from '@/shared/format/measures';
import { Button } from '@/shared/ui/Button';
import { Row, RowGroup } from '@/shared/ui/Rows';

import type { Problem } from '../lib/preview';

const FIRST_COUNT = 3;
const MORE_COUNT = 50;

/** The files that could not be read, each with its cause. */
export function ProblemList({
  problems,
  title,
  locale,
}: {
  problems: Problem[];
  title?: string;
  locale: string;
}): ReactElement {
  const [shownCount, setShownCount] = useState(FIRST_COUNT);
  const moreCount = Math.min(MORE_COUNT, problems.length - shownCount);
  return (
    <RowGroup title={title}>
      {problems.slice(0, shownCount).map((problem, index) => (
        <Row
          key={index}
          icon={FileX}
          label={problem.name}
          detail={`${problem.title}. ${problem.detail}`}
        />
      ))}
      {moreCount > 0 && (
        <Button
          kind="link"
          label={`Show ${formatNumber(moreCount, locale)} more`}
          onPress={() => setShownCount(shownCount + moreCount)}
        />
      )}
    </RowGroup>
  );
}
