import { CalendarDays, ChevronLeft, ChevronRight } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';

import type { FoundDay } from '../lib/days';

interface Props {
  day: FoundDay;
  label: string;
  onGoTo(ts: number): void;
  onOpenList(): void;
}

export function DayBar({
  day: { earlierTs, laterTs },
  label,
  onGoTo,
  onOpenList,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton
        kind="plain"
        icon={ChevronLeft}
        label="Earlier day"
        disabled={earlierTs === null}
        onPress={() => onGoTo(earlierTs!)}
      />
      <Button
        kind="quiet"
        icon={CalendarDays}
        label={label}
        onPress={onOpenList}
        className="flex-1"
      />
      <IconButton
        kind="plain"
        icon={ChevronRight}
        label="Later day"
        disabled={laterTs === null}
        onPress={() => onGoTo(laterTs!)}
      />
    </View>
  );
}
