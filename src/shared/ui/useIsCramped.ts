import { useWindowDimensions } from 'react-native';

const LEAST_ROOMY_WIDTH_PX = 280;

/** Whether the text is so large for this screen that what sits side by side must stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_ROOMY_WIDTH_PX;
}
