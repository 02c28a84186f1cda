import type { FeatureCollection } from 'geojson';
import { useEffect, useState } from 'react';

import type { Viewport } from '@/shared/map/mapTypes';
import { useViewport } from '@/shared/map/viewport';
import { createPace, type Pace } from '@/shared/time/pace';
import { tell } from '@/shared/ui/dialog';
import { explainError } from '@/shared/ui/useAction';

import { NO_PICTURE } from '../lib/draftPicture';

/** What the enclosing map's view shows of a subject. The last picture stays until the next is whole. */
export function useDrawing<Subject>(
  draw: (
    subject: Subject,
    viewport: Viewport,
    pace: Pace
  ) => Promise<FeatureCollection>,
  subject: Subject
): FeatureCollection {
  const viewport = useViewport();
  const [picture, setPicture] = useState(NO_PICTURE);
  useEffect(() => {
    if (!viewport) return;
    const outdated = new AbortController();
    const { signal } = outdated;
    draw(subject, viewport, createPace(signal)).then(
      (drawn) => {
        if (!signal.aborted) setPicture(drawn);
      },
      (error) => {
        if (!signal.aborted)
          void tell('Could not draw the footprints', explainError(error));
      }
    );
    return () => outdated.abort();
  }, [draw, subject, viewport]);
  return picture;
}
