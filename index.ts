import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

// Defines the background task, which must happen while the entry file loads.
import '@/app/runtime';
import { App } from '@/app/ui/App';

void preventAutoHideAsync();
registerRootComponent(App);
