import type { BackupFiles } from './BackupFiles';
import type { CompanionApi } from './CompanionApi';
import type { KeyValueStore } from './KeyValueStore';
import type { NativeViews } from './NativeViews';
import type { SystemService } from './SystemService';

/** Everything that the app needs from its platform. An entry point hands one to `createRootComponent`. */
export interface Services {
  store: KeyValueStore;
  system: SystemService;
  companion: CompanionApi;
  backupFiles: BackupFiles;
  views: NativeViews;
}
