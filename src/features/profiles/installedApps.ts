import type { InstalledApp } from '../../services/SystemService';

export function findAppLabel(apps: readonly InstalledApp[], packageName: string): string | undefined {
  return apps.find((app) => app.packageName === packageName)?.label;
}

/** Matches the label or the package name, ignoring case. */
export function searchApps(apps: readonly InstalledApp[], query: string): InstalledApp[] {
  const term = query.trim().toLowerCase();
  return apps.filter((app) => [app.label, app.packageName].some((text) => text.toLowerCase().includes(term)));
}
