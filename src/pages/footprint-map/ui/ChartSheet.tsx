import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Region, RegionVisit } from '@/entities/region/lib/region';
import { RegionHeading } from '@/entities/region/ui/RegionHeading';
import { Button } from '@/shared/ui/Button';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { LinkRow, RowGroup } from '@/shared/ui/Rows';
import { Text } from '@/shared/ui/Text';

import {
  countVisited,
  describeTotal,
  describeUnlit,
  type Chart,
  type Child,
} from '../lib/chart';

interface Props {
  chart: Chart;
  visits: RegionVisit[];
  locale: string;
  onOpen(region: Region): void;
}

export function ChartSheet({
  chart,
  visits,
  locale,
  onOpen,
}: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const visitedIds = new Set(visits.map(({ id }) => id));
  const visited = chart.children.filter(({ region }) =>
    visitedIds.has(region.id)
  );
  const others = chart.children.filter(
    ({ region }) => !visitedIds.has(region.id)
  );
  const toRow = ({ region, total }: Child) => (
    <LinkRow
      key={region.id}
      label={region.name}
      detail={
        total
          ? describeTotal(total, countVisited(total, visits), locale)
          : undefined
      }
      onPress={() => onOpen(region)}
    />
  );

  return (
    <>
      <RegionHeading
        title={chart.place[0]?.name ?? 'Footprints'}
        within={chart.place.slice(1)}
      />
      {chart.totals.map((total) => {
        const count = countVisited(total, visits);
        const text = describeTotal(total, count, locale);
        return (
          <View key={total.level} className="gap-2">
            <Text tone="soft">{text}</Text>
            <ProgressBar label={text} share={count / total.count} />
          </View>
        );
      })}
      {visited.length > 0 ? (
        <RowGroup title="Visited">{visited.map(toRow)}</RowGroup>
      ) : (
        <Text tone="faint">{describeUnlit(chart, visits)}</Text>
      )}
      {others.length > 0 && (
        <Button
          kind="outline"
          label={`${showsAll ? 'Hide' : 'Show'} those not visited`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {others.length > 0 && showsAll && (
        <RowGroup title="Not visited yet">{others.map(toRow)}</RowGroup>
      )}
    </>
  );
}
