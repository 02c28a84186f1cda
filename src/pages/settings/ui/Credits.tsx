import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { LinkRow, Row, RowGroup } from '@/shared/ui/Rows';
import { useAction } from '@/shared/ui/useAction';

const CREDITS = [
  {
    label: '© Mapbox',
    detail: 'Base map tiles',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    label: '© OpenStreetMap contributors',
    detail: 'Map data and country borders, under the Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    label: 'Natural Earth',
    detail: 'Coasts, states and provinces, in the public domain',
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
  {
    label: 'US Census Bureau',
    detail: 'County borders, in the public domain',
    url: 'https://www.census.gov/geographies/mapping-files/time-series/geo/tiger-line-file.html',
  },
  {
    label: 'Statistics Bureau of Japan',
    detail:
      '出典：「市区町村別メッシュ・コード一覧」（総務省統計局）, modified, under CC BY 4.0.',
    url: 'https://www.stat.go.jp/data/mesh/m_itiran.html',
  },
  {
    label: 'GeoNames',
    detail: 'Place names, modified, under CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    label: 'Unicode CLDR',
    detail: 'Names of countries and provinces, under the Unicode License',
    url: 'https://www.unicode.org/license.txt',
  },
  {
    label: 'Japan Post',
    detail: 'Readings of Japanese place names',
    url: 'https://www.post.japanpost.jp/zipcode/download.html',
  },
];

export function Credits(): ReactElement {
  const open = useAction('Could not open the link', (url: string) =>
    Linking.openURL(url)
  );
  return (
    <RowGroup title="Data credits">
      <Row
        label="About the borders"
        detail="Outside the US, borders within a country are approximate, so a walk near one can count for the other side. Some countries’ subdivisions are out of date."
      />
      {CREDITS.map(({ url, ...row }) => (
        <LinkRow key={url} {...row} onPress={() => open.run(url)} />
      ))}
    </RowGroup>
  );
}
