import { KeyRound, WifiOff } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Notice } from '@/shared/ui/Notice';

import { useBaseMapStatus } from './baseMap';

const NOTICES = {
  offline: { icon: WifiOff, text: 'Map needs internet' },
  'no-token': { icon: KeyRound, text: 'Mapbox token is missing' },
  'bad-token': { icon: KeyRound, text: 'Mapbox refused the token' },
};

export function BaseMapNotice(): ReactNode {
  const status = useBaseMapStatus();
  return status === 'ready' ? null : <Notice {...NOTICES[status]} />;
}
