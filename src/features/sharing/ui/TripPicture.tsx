import { CloudFog } from 'lucide-react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type TextProps } from 'react-native';

import type { RoutePiece } from '@/entities/trip/lib/routePieces';
import type { TripText } from '@/entities/trip/lib/tripText';
import { Text } from '@/shared/ui/Text';
import { colors } from '@/shared/ui/tokens';

import { PictureBackdrop } from './PictureBackdrop';
import { PictureEmblem } from './PictureEmblem';
import { PictureRoute } from './PictureRoute';
import { GRID, points } from './pictureSize';

const APP_NAME = 'Fog Map';
const EDGE = 24;
const QUIET = { opacity: 0.8 };
/** Chinese, Japanese, Korean and emoji are about twice as wide as a Latin letter. */
const FIRST_WIDE_CODE = 0x2e80;

export interface PictureContent {
  text: Pick<TripText, 'title' | 'dates' | 'distance' | 'duration'>;
  pieces: RoutePiece[];
  marksEnds: boolean;
  /** It fills the picture, in place of the fog. */
  photo: ReactNode;
}

/** A longer title is set smaller, so that it leaves the route its room. */
function titleSize(title: string): number {
  const width = [...title].reduce(
    (sum, letter) => sum + (letter.codePointAt(0)! >= FIRST_WIDE_CODE ? 2 : 1),
    0
  );
  return width <= 18 ? 30 : width <= 42 ? 25 : width <= 84 ? 19 : 15;
}

function Words({
  units,
  style,
  ...rest
}: TextProps & { units: number; bold?: boolean }): ReactElement {
  const size = {
    fontSize: points(units),
    lineHeight: points(Math.round(units * 1.25)),
  };
  return (
    <Text
      tone="inverse"
      allowFontScaling={false}
      style={[size, style]}
      {...rest}
    />
  );
}

/** The picture that Share sends, for the phone and the browser alike. */
export function TripPicture({
  ref,
  text,
  pieces,
  marksEnds,
  photo,
}: PictureContent & { ref?: Ref<View> }): ReactElement {
  const figures = [
    ['Distance', text.distance],
    ['Duration', text.duration],
  ];
  return (
    <View
      ref={ref}
      // Android would flatten it away, and leave nothing to capture.
      collapsable={false}
      className="overflow-hidden bg-fog"
      style={{ width: points(GRID.width), height: points(GRID.height) }}
    >
      {photo}
      <PictureBackdrop kind={photo ? 'photo' : 'fog'} />
      <View className="flex-1" style={{ marginTop: points(12) }}>
        {pieces.length > 0 ? (
          <PictureRoute
            pieces={pieces}
            partsFog={!photo}
            marksEnds={marksEnds}
          />
        ) : (
          !photo && <PictureEmblem />
        )}
      </View>
      <View style={{ padding: points(EDGE), paddingTop: 0, gap: points(4) }}>
        <Words units={12} style={QUIET}>
          {text.dates}
        </Words>
        <Words
          units={titleSize(text.title)}
          bold
          numberOfLines={4}
          style={{ textAlign: 'left' }}
        >
          {text.title}
        </Words>
        <View
          className="flex-row items-end"
          style={{ marginTop: points(12), gap: points(22) }}
        >
          {figures.map(([label, value]) => (
            <View key={label} style={{ gap: points(1) }}>
              <Words units={10} style={QUIET}>
                {label}
              </Words>
              <Words units={18} bold numberOfLines={1}>
                {value}
              </Words>
            </View>
          ))}
          <View
            className="grow flex-row items-center justify-end"
            style={[QUIET, { gap: points(4), marginBottom: points(2) }]}
          >
            <CloudFog size={points(13)} color={colors.page} />
            <Words units={10} bold numberOfLines={1}>
              {APP_NAME}
            </Words>
          </View>
        </View>
      </View>
    </View>
  );
}
