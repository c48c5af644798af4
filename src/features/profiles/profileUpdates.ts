import type { Configuration, Macro, Profile, Row } from '../configuration/schemas';
import { deleteUserKey } from '../userKeys/userKeyUpdates';

export function addProfile(configuration: Configuration, profile: Profile, newMacros: readonly Macro[]): Configuration {
  return {
    ...configuration,
    macros: [...configuration.macros, ...newMacros],
    profiles: [...configuration.profiles, profile],
  };
}

export function updateProfile(
  configuration: Configuration,
  profileId: string,
  changes: Partial<Pick<Profile, 'name' | 'isTerminal'>>,
): Configuration {
  return {
    ...configuration,
    profiles: configuration.profiles.map((profile) =>
      profile.id === profileId ? { ...profile, ...changes } : profile,
    ),
  };
}

function listVisibleMacroIds(row: Row): string[] {
  return row.slots.filter((slot) => slot.kind === 'macro' && slot.visible).map((slot) => slot.refId);
}

/** The macros that are visible in the row of `profile` and in no other row. */
export function listExclusiveMacros({ defaultRow, profiles, macros }: Configuration, profile: Profile): Macro[] {
  const otherRows = [defaultRow, ...profiles.filter(({ id }) => id !== profile.id).map(({ row }) => row)];
  const sharedMacroIds = new Set(otherRows.flatMap(listVisibleMacroIds));
  const ownMacroIds = new Set(listVisibleMacroIds(profile.row));
  return macros.filter(({ id }) => ownMacroIds.has(id) && !sharedMacroIds.has(id));
}

export function deleteProfile(
  configuration: Configuration,
  profileId: string,
  deletedMacros: readonly Macro[],
): Configuration {
  const profiles = configuration.profiles.filter((profile) => profile.id !== profileId);
  return deletedMacros.reduce(deleteUserKey, { ...configuration, profiles });
}

/** Removes `packageName` from every other profile. An undefined `profileId` returns the app to the default row. */
export function assignApp(
  configuration: Configuration,
  packageName: string,
  profileId: string | undefined,
): Configuration {
  const profiles = configuration.profiles.map((profile) => {
    const otherPackageNames = profile.packageNames.filter((name) => name !== packageName);
    return {
      ...profile,
      packageNames: profile.id === profileId ? [...otherPackageNames, packageName] : otherPackageNames,
    };
  });
  return { ...configuration, profiles };
}
