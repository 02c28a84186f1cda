import assert from 'node:assert/strict';

import { readText } from './files';
import { syntaxErrorLines } from './syntax';

const HEADER =
  'node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h';
const START_BEFORE_RETURN =
  /\.initializeReactHost\(([^{}]+?)return super\.application\(\w+, didFinishLaunchingWithOptions/;

const labelsIn = (source: string): string =>
  (source.match(/\w+:/g) ?? []).join('').toLowerCase();

export function checkJavaScriptStartsAtLaunch(appDelegate: string): void {
  const call = appDelegate.match(START_BEFORE_RETURN)?.[1];
  assert(
    call,
    'The iOS app does not start JavaScript at launch, and could lose the fixes that wake it.'
  );
  const passed = labelsIn(call.slice(0, call.lastIndexOf(')')));
  const declared = readText(HEADER).match(/initializeReactHostWith([^;]+)/);
  assert(
    declared && labelsIn(declared[1]) === passed,
    `React Native does not declare initializeReactHost(${passed}).`
  );
  assert(
    syntaxErrorLines('swift', appDelegate).length === 0,
    'AppDelegate.swift does not parse.'
  );
}
