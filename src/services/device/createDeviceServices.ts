import { companionModule } from '../../../modules/keyboard';
import type { Services } from '../Services';
import { createDeviceStore } from './createDeviceStore';
import { deviceBackupFiles } from './deviceBackupFiles';
import { deviceSystem } from './deviceSystem';
import { KeyboardPreview } from './KeyboardPreview';
import { KeyLogField } from './KeyLogField';

export function createDeviceServices(): Services {
  return {
    store: createDeviceStore(),
    system: deviceSystem,
    companion: companionModule,
    backupFiles: deviceBackupFiles,
    views: { KeyLogField, KeyboardPreview },
  };
}
