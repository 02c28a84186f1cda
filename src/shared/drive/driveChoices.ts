import { applicationId } from 'expo-application';
import { AuthRequest } from 'expo-auth-session';
import { Platform } from 'react-native';

import { deviceCrypto } from '@/shared/crypto/deviceCrypto';

import { DriveError, type DriveChoice } from './driveProvider';
import { DROPBOX } from './dropbox';
import { GOOGLE_DRIVE } from './googleDrive';
import { systemNetwork } from './http';
import { redeemCode, type DriveService } from './oauth';

function choiceOf(
  service: DriveService,
  redirectUri: string,
  clientId = ''
): DriveChoice {
  const { id, name, scopes, extraParams, authorizationEndpoint } = service;
  const client = { network: systemNetwork, clientId };
  return {
    id,
    name,
    unavailable: clientId ? undefined : 'This build has no client id for it.',
    async signIn() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes,
        extraParams,
        usePKCE: true,
      });
      const result = await request.promptAsync({ authorizationEndpoint });
      if (result.type === 'error' && result.error?.code !== 'access_denied')
        throw new DriveError('refused', result.error?.code);
      if (result.type !== 'success') return null;
      return redeemCode(service, client, {
        code: result.params.code,
        code_verifier: request.codeVerifier ?? '',
        redirect_uri: redirectUri,
      });
    },
    open: (refreshToken) =>
      service.open({ ...client, refreshToken, crypto: deviceCrypto }),
  };
}

export const DRIVE_CHOICES: DriveChoice[] = [
  choiceOf(
    GOOGLE_DRIVE,
    `${applicationId}:/oauthredirect`,
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID
  ),
  choiceOf(
    DROPBOX,
    'fogmap://oauthredirect',
    process.env.EXPO_PUBLIC_DROPBOX_APP_KEY
  ),
];
