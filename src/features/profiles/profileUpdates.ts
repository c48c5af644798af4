import type { Configuration, Macro, Profile } from '../configuration/schemas';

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

/** Keeps the profile's custom keys and macros, which other rows can use. */
export function deleteProfile(configuration: Configuration, profileId: string): Configuration {
  return { ...configuration, profiles: configuration.profiles.filter((profile) => profile.id !== profileId) };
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
