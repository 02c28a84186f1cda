import { Share } from 'lucide-react-native';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { StoredPicture } from '@/entities/media/ui/Picture';
import { useFormats } from '@/entities/settings/model/useSettings';
import { describeTrip } from '@/entities/trip/lib/tripText';
import { fileStemOf } from '@/entities/trip/lib/tripTitle';
import { isPhotoNearEnds } from '@/features/sharing/lib/photoNearEnds';
import { PicturePreview } from '@/features/sharing/ui/PicturePreview';
import { PICTURE_PX } from '@/features/sharing/ui/pictureSize';
import { TripPicture } from '@/features/sharing/ui/TripPicture';
import { outgoingPath } from '@/shared/files/outgoing';
import type { PageProps } from '@/shared/navigation/routes';
import { captureView } from '@/shared/photos/captureView';
import { deviceShareSheet } from '@/shared/photos/deviceShareSheet';
import { Button } from '@/shared/ui/Button';
import { Page } from '@/shared/ui/Page';
import { RowGroup, SwitchRow } from '@/shared/ui/Rows';
import { UnreadPage } from '@/shared/ui/UnreadPage';
import { useAction } from '@/shared/ui/useAction';

import { usePhotoBackdrop } from '../model/usePhotoBackdrop';
import { useShareable, type Shareable } from '../model/useShareable';

export function ShareTripPage({ route }: PageProps<'ShareTrip'>): ReactElement {
  const state = useShareable(route.params.tripId);
  return state.kind === 'ready' ? (
    <Composer {...state} />
  ) : (
    <UnreadPage state={state} what="trip" />
  );
}

function Composer({
  trip,
  photos,
  route,
  routeWithoutEnds,
}: Shareable): ReactElement {
  const text = describeTrip(trip, useFormats());
  const [hidesEnds, setHidesEnds] = useState(true);
  const safePhoto = photos.find(
    (photo) => !hidesEnds || !isPhotoNearEnds(photo, trip, route)
  );
  const backdrop = usePhotoBackdrop(safePhoto ?? photos[0], Boolean(safePhoto));
  const photoPath = backdrop.isOn ? backdrop.path : undefined;
  const pieces = hidesEnds ? routeWithoutEnds : route;

  const picture = useRef<View>(null);
  const share = useAction('Could not share', async () => {
    const path = outgoingPath('picture', `${fileStemOf(trip)}.png`);
    await captureView(picture.current!, PICTURE_PX, path);
    await deviceShareSheet.share(path);
  });

  return (
    <Page
      title="Share"
      back
      footer={
        <Button
          icon={Share}
          label="Share picture"
          busy={share.busy}
          disabled={photoPath !== undefined && !backdrop.isLoaded}
          onPress={share.run}
        />
      }
    >
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow bg-panel p-4">
          <PicturePreview
            label={`Picture: ${text.title}, ${text.dates}, ${text.distance}, ${text.duration}`}
          >
            <TripPicture
              ref={picture}
              text={text}
              pieces={pieces}
              marksEnds={!hidesEnds}
              photo={
                photoPath && (
                  <StoredPicture
                    path={photoPath}
                    onLoad={backdrop.onLoad}
                    onError={backdrop.onError}
                  />
                )
              }
            />
          </PicturePreview>
        </View>
        {(route.length > 0 || backdrop.path) && (
          <View className="p-4">
            <RowGroup>
              {route.length > 0 && (
                <SwitchRow
                  label="Hide start and end"
                  detail={
                    !hidesEnds
                      ? 'Anyone can see where you set out.'
                      : pieces.length > 0
                        ? 'Leaves out the route near both.'
                        : 'That hides all of this short route.'
                  }
                  on={hidesEnds}
                  disabled={share.busy}
                  onChange={setHidesEnds}
                />
              )}
              {backdrop.path && (
                <SwitchRow
                  label="Use a photo"
                  detail={
                    safePhoto
                      ? undefined
                      : 'It may show where you set out or ended.'
                  }
                  on={backdrop.isOn}
                  disabled={share.busy}
                  onChange={backdrop.turn}
                />
              )}
            </RowGroup>
          </View>
        )}
      </ScrollView>
    </Page>
  );
}
