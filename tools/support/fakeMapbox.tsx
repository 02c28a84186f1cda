import {
  createElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useState,
} from 'react';

type Props = Record<string, unknown> & { children?: ReactNode };

/** What reached the native side of @rnmapbox/maps, in order. */
export const nativeCalls: [name: string, argument?: unknown][] = [];

let accessToken: string | null = null;

function createNativeMap(): void {
  if (!accessToken) throw new Error('Android crashes on a map with no token.');
}

export async function setAccessToken(token: string): Promise<string> {
  // The token lands on the UI thread, after the call has returned.
  await Promise.resolve();
  accessToken = token;
  nativeCalls.push(['setAccessToken', token]);
  return token;
}

export function setTelemetryEnabled(isEnabled: boolean): void {
  createNativeMap();
  nativeCalls.push(['setTelemetryEnabled', isEnabled]);
}

export function MapView({ styleURL, styleJSON, ...props }: Props): ReactNode {
  useState(() => {
    createNativeMap();
    return nativeCalls.push(['createMap']);
  });
  return createElement('RNMBXMapView', {
    testID: 'mapbox',
    ...props,
    styleURL: styleURL ?? styleJSON,
  });
}

export function Camera({ ref }: { ref: Ref<unknown> }): ReactNode {
  useImperativeHandle(ref, () => ({
    setCamera: (stop: unknown) => nativeCalls.push(['setCamera', stop]),
  }));
  return null;
}

export function ShapeSource({ id, shape, ...props }: Props): ReactNode {
  nativeCalls.push(['sendShape', JSON.stringify(shape)]);
  return createElement('RNMBXShapeSource', { ...props, testID: id });
}

const layer = (nativeName: string) =>
  function Layer(props: Props) {
    return createElement(nativeName, { ...props, testID: props.id });
  };

export const FillLayer = layer('RNMBXFillLayer');
export const LineLayer = layer('RNMBXLineLayer');
export const CircleLayer = layer('RNMBXCircleLayer');
export const FillExtrusionLayer = layer('RNMBXFillExtrusionLayer');
