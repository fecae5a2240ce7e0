import type { StoreApi } from 'zustand/vanilla';
import { z } from 'zod';
import { BILLING_MODES } from '../fakeBilling';
import { CAMERA_PHOTO_NAMES } from '../samples/sampleImages';
import { SCENARIO_NAMES } from '../samples/scenarios';

/** The stand-ins' settings. The panel, URL parameters and Playwright use the same names. */
export const optionsSchema = z.object({
  camera: z.enum(['granted', 'notDetermined', 'denied', 'none', 'failing']),
  cameraPhoto: z.enum(CAMERA_PHOTO_NAMES),
  cutout: z.enum([
    'succeed',
    'noSubject',
    'unsupported',
    'downloading',
    'failing',
    'slow',
    'paused',
  ]),
  notifications: z.enum(['granted', 'notDetermined', 'denied']),
  billing: z.enum(BILLING_MODES),
  sync: z.enum([
    'succeed',
    'hang',
    'offline',
    'refuse',
    'rateLimited',
    'quotaExceeded',
    'signedOut',
  ]),
  cloudAccount: z.enum(['first', 'second']),
  database: z.enum(['succeed', 'slow', 'paused', 'failing']),
  storage: z.enum(['available', 'full']),
  fontScale: z.enum(['1', '1.3', '2']),
  clockOffsetDays: z.coerce.number().int(),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

export type OptionsStore = StoreApi<PreviewOptions>;

export const DEFAULT_OPTIONS: PreviewOptions = {
  camera: 'granted',
  cameraPhoto: 'mug',
  cutout: 'succeed',
  notifications: 'granted',
  billing: 'notPremium',
  sync: 'succeed',
  cloudAccount: 'first',
  database: 'succeed',
  storage: 'available',
  fontScale: '1',
  clockOffsetDays: 0,
};

export const urlParametersSchema = optionsSchema
  .extend({ scenario: z.enum(SCENARIO_NAMES) })
  .partial();

const SLOW_DELAY_MS = 1500;

/** Delays a call while the option is `slow`, and holds it while the option is `paused`. */
export async function applyLatency(
  optionsStore: OptionsStore,
  optionName: 'cutout' | 'database',
): Promise<void> {
  if (optionsStore.getState()[optionName] === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }
  while (optionsStore.getState()[optionName] === 'paused') {
    await new Promise(requestAnimationFrame);
  }
}
