import { backup, backupErrors } from './backup';
import { capture, captureErrors } from './capture';
import { cleanup } from './cleanup';
import { common, commonErrors } from './common';
import { itemErrors, items } from './items';
import { organize } from './organize';
import { premium, premiumErrors } from './premium';
import { reminders } from './reminders';
import { search } from './search';
import { settings } from './settings';
import { sync } from './sync';

export const english = {
  backup,
  capture,
  cleanup,
  common,
  items,
  organize,
  premium,
  reminders,
  search,
  settings,
  sync,
  /** Keyed by `CodedError.code`. */
  errors: { ...commonErrors, ...itemErrors, ...captureErrors, ...premiumErrors, ...backupErrors },
} as const;
