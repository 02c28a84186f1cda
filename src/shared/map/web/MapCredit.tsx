import type { CSSProperties, ReactNode } from 'react';

import {
  colors,
  fonts,
  radiiPx,
  spacingPx,
  typeScalePx,
} from '@/shared/ui/tokens';

import type { EdgesPx } from '../mapTypes';

const CREDITS = {
  '© Mapbox': 'https://www.mapbox.com/about/maps/',
  '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
};

const pillStyle: CSSProperties = {
  position: 'absolute',
  display: 'flex',
  gap: spacingPx[1],
  paddingInline: spacingPx[2],
  borderRadius: radiiPx.full,
  background: colors.page,
};

const linkStyle: CSSProperties = {
  color: colors['text-soft'],
  fontFamily: `${fonts.regular}, sans-serif`,
  fontSize: typeScalePx.micro[0],
  lineHeight: `${spacingPx[6]}px`,
  textDecoration: 'none',
};

export function MapCredit({ coveredPx }: { coveredPx: EdgesPx }): ReactNode {
  const left = coveredPx.left + spacingPx[4];
  const bottom = coveredPx.bottom + spacingPx[2];
  return (
    <div style={{ ...pillStyle, left, bottom }}>
      {Object.entries(CREDITS).map(([text, href]) => (
        <a
          key={href}
          href={href}
          target="_blank"
          rel="noreferrer"
          style={linkStyle}
        >
          {text}
        </a>
      ))}
    </div>
  );
}
