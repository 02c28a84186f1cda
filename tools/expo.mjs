// Runs the Expo CLI with telemetry off, on any shell.
process.env.EXPO_NO_TELEMETRY = '1';
// Expo's servers only check versions here, and the lock file has settled those.
process.env.EXPO_OFFLINE ??= '1';

await import('expo/bin/cli');
