import type { InstalledApp } from '../../src/services/SystemService';

export const INSTALLED_APPS: InstalledApp[] = [
  { packageName: 'app.functionkeykeyboard', label: 'Function Key Keyboard' },
  { packageName: 'com.termux', label: 'Termux' },
  { packageName: 'org.connectbot', label: 'ConnectBot' },
  { packageName: 'com.server.auditor.ssh.client', label: 'Termius' },
  { packageName: 'com.microsoft.rdc.androidx', label: 'Remote Desktop' },
  { packageName: 'com.foxdebug.acode', label: 'Acode' },
  { packageName: 'md.obsidian', label: 'Obsidian' },
  { packageName: 'org.mozilla.firefox', label: 'Firefox' },
  { packageName: 'com.google.android.apps.messaging', label: 'Messages' },
];
