import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Longer than either system's double tap. */
const GUARD_MS = 400;

/**
 * For buttons that appear where a finger has just tapped. They take no touch at first, nor
 * just after `step` changes, so that the second tap of a double tap chooses nothing.
 */
export function DoubleTapGuard({
  step = null,
  ...view
}: ViewProps & { step?: unknown }): ReactElement {
  const [settledStep, setSettledStep] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), GUARD_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return (
    <View
      {...view}
      pointerEvents={settledStep === step ? 'auto' : 'box-only'}
    />
  );
}
