import { colors } from '@/shared/ui/tokens';

export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '';

const TILES_ORIGIN =
  process.env.EXPO_PUBLIC_MAPBOX_TILES_URL || 'https://api.mapbox.com';
const STYLE_ID = 'mapbox/streets-v12';

export const STREETS_STYLE_URL = `mapbox://styles/${STYLE_ID}`;

export const TILE_URL_TEMPLATE = `${TILES_ORIGIN}/styles/v1/${STYLE_ID}/tiles/512/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(MAPBOX_TOKEN)}`;

/** Needs no network, so the fog and the route always have a style to attach to. */
export const BLANK_STYLE = {
  version: 8 as const,
  sources: {},
  layers: [
    {
      id: 'ground',
      type: 'background' as const,
      paint: { 'background-color': colors.ground },
    },
  ],
};
