import type { Api } from './api/api';
import type { Appearance } from './appearance/appearance';
import type { BackupFileStore } from './backupFileStore/backupFileStore';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { CoachAudio } from './coachAudio/coachAudio';
import type { ErrorReporter } from './errorReporter/errorReporter';
import type { MediaCache } from './mediaCache/mediaCache';
import type { Network } from './network/network';
import type { RecordStore } from './recordStore/recordStore';
import type { Reminders } from './reminders/reminders';
import type { SecureStore } from './secureStore/secureStore';
import type { TokenStore } from './tokenStore/tokenStore';

/** Every outside dependency of the app. An entry point or a test hands them to `<App>`. */
export interface Services {
  api: Api;
  appearance: Appearance;
  backupFileStore: BackupFileStore;
  billing: Billing;
  clock: Clock;
  coachAudio: CoachAudio;
  errorReporter: ErrorReporter;
  mediaCache: MediaCache;
  network: Network;
  recordStore: RecordStore;
  reminders: Reminders;
  secureStore: SecureStore;
  tokenStore: TokenStore;
}
