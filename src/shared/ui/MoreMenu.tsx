import { Ellipsis, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ask } from './dialog';
import { IconButton } from './IconButton';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  kind?: 'danger';
  run(): void;
  busy?: boolean;
}

/** A round control that lists a screen's rarer actions. It spins while one is at work. */
export function MoreMenu({
  title,
  items,
}: {
  title: string;
  items: (MenuItem | false)[];
}): ReactElement {
  const offered = items.filter((item) => item !== false);
  async function open(): Promise<void> {
    const choices = offered.map((item) => ({ ...item, value: item }));
    (await ask({ title, choices }))?.run();
  }
  return (
    <IconButton
      icon={Ellipsis}
      label="More"
      busy={offered.some(({ busy }) => busy)}
      onPress={() => void open()}
    />
  );
}
