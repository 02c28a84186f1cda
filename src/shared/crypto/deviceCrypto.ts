import QuickCrypto from 'react-native-quick-crypto';

import {
  createNodeStyleCrypto,
  type NodeStyleLibrary,
} from './nodeStyleCrypto';

// Its types name a Buffer class of its own.
export const deviceCrypto = createNodeStyleCrypto(
  QuickCrypto as unknown as NodeStyleLibrary
);
