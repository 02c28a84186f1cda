import { useNavigation } from '@react-navigation/native';
import { ArrowLeft } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

export function BackButton({
  kind,
}: {
  kind?: 'floating' | 'plain';
}): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label="Back"
      kind={kind}
      onPress={() => navigation.goBack()}
    />
  );
}
