import type { ReactElement } from 'react';

import { Button } from '@/shared/ui/Button';
import { ProgressBar } from '@/shared/ui/ProgressBar';

import { countShots } from '../lib/mediaText';
import type { Choice } from '../model/useChoice';

export function AddButton({
  choice: { ticked, adding, add },
}: {
  choice: Choice;
}): ReactElement {
  if (adding) {
    const { doneCount, totalCount } = adding;
    return (
      <>
        <ProgressBar label="Adding" share={doneCount / totalCount} />
        <Button
          busy
          label={`Adding ${doneCount + 1} of ${totalCount}`}
          onPress={add}
        />
      </>
    );
  }
  return (
    <Button
      disabled={ticked.length === 0}
      label={`Add ${countShots(ticked) || 'to trip'}`}
      onPress={add}
    />
  );
}
