import { createHash } from 'react-native-quick-crypto';

import type { Hash } from './hashFile';

export const createSha256 = (): Hash => createHash('sha256');
