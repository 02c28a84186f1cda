import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { LinkRow, RowGroup } from '@/shared/ui/Rows';
import { useAction } from '@/shared/ui/useAction';

const CREDITS = [
  {
    label: '© Mapbox',
    detail: 'Base map tiles',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    label: '© OpenStreetMap contributors',
    detail: 'Map data, under the Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
];

export function Credits(): ReactElement {
  const open = useAction('Could not open the link', (url: string) =>
    Linking.openURL(url)
  );
  return (
    <RowGroup title="Data credits">
      {CREDITS.map(({ url, ...row }) => (
        <LinkRow key={url} {...row} onPress={() => open.run(url)} />
      ))}
    </RowGroup>
  );
}
