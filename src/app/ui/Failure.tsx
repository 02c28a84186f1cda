import { hide as hideSplash } from 'expo-splash-screen';
import { TriangleAlert } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { NewerDatabaseError } from '@/shared/db/migrate';
import { StateMessage } from '@/shared/ui/StateMessage';
import { explainError } from '@/shared/ui/useAction';

function explain(error: unknown): { title: string; detail: string } {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Update Fog Map to continue',
      detail: `${error.message} It is safe and untouched.`,
    };
  }
  // The browser lets one tab at a time hold the database file.
  if (/NoModificationAllowed|Access Handle/i.test(String(error))) {
    return {
      title: 'Fog Map is open in another tab',
      detail: 'Close the other tab, then try again.',
    };
  }
  return {
    title: 'Fog Map could not open',
    detail: `Nothing has been deleted. ${explainError(error)}`,
  };
}

export function Failure({
  error,
  resetErrorBoundary,
}: {
  error: unknown;
  resetErrorBoundary(): void;
}): ReactElement {
  useEffect(() => hideSplash(), []);
  // The browser's SQLite worker does not recover from a failed open.
  const onPress =
    Platform.OS === 'web' ? () => window.location.reload() : resetErrorBoundary;
  return (
    <StateMessage
      icon={TriangleAlert}
      {...explain(error)}
      action={{ label: 'Try again', onPress }}
    />
  );
}
