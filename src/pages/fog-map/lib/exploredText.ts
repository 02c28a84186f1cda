import {
  formatExploredShare,
  type Explored,
} from '@/entities/fog/lib/drawing/exploredShare';
import { formatArea, type Formats } from '@/shared/format/measures';

/** Below 0.01%, a percentage is only a row of zeros. */
const LEAST_TOLD_SHARE = 0.0001;

export function describeExplored(
  { exploredM2, exploredShare }: Explored,
  formats: Formats
): { figure: string; caption: string } {
  // A cell on the view's edge can count for a sliver, which would read "0 m²".
  const areaM2 = Math.max(exploredM2, 100);
  return exploredShare > 0 && exploredShare < LEAST_TOLD_SHARE
    ? { figure: formatArea(areaM2, formats), caption: 'explored in this view' }
    : {
        figure: formatExploredShare(exploredShare),
        caption: 'of this view explored',
      };
}
