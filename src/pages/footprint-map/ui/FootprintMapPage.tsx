import type { ReactElement } from 'react';

import { useAtlas } from '@/entities/region/model/useRegions';

import { chartWorld } from '../lib/chart';
import { ChartView } from './ChartView';

export function FootprintMapPage(): ReactElement {
  return <ChartView chart={useAtlas(['world'], chartWorld)} />;
}
