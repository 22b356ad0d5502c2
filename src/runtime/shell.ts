import type { Device } from '@/device/types';
import { createI18n } from '@/i18n';
import type { Clock } from '@/lib/clock';
import type { Api } from '@/services/api';
import { createSymbols } from '@/services/symbols';
import { createDialogs } from '@/stores/dialogs';
import { createFieldEntry } from '@/stores/fieldEntry';
import { createNotices } from '@/stores/notices';

export interface Surroundings {
  device: Device;
  clock: Clock;
  api: Api;
}

/** What every screen has, before any data is open. */
export const createShell = (surroundings: Surroundings) => ({
  ...surroundings,
  i18n: createI18n(),
  symbols: createSymbols(surroundings.device.readAsset),
  dialogs: createDialogs(),
  notices: createNotices(),
  fieldEntry: createFieldEntry(),
});

export type Shell = ReturnType<typeof createShell>;
