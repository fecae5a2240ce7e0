export { expect } from '@playwright/test';
export { captureScreenshot } from './captureScreenshot';
export { countTaps, longPress } from './gestures';
export { changeOptions, openScenario, relaunchApp } from './preview';
export { test } from './test';
