import * as v from 'valibot';

import { LIMITS } from '../configuration/limits';
import { excludeNames, includesName } from '../configuration/names';
import { ProfileNameSchema, type Profile } from '../configuration/schemas';

const DUPLICATE_PROFILE_NAME_MESSAGE: string = 'You already have a profile with this name.';
export const PROFILE_LIMIT_MESSAGE: string = `You can have up to ${LIMITS.maxProfileCount} profiles.`;

export function canAddProfile(profiles: readonly Profile[]): boolean {
  return profiles.length < LIMITS.maxProfileCount;
}

export function createProfileNameFormSchema(otherProfiles: readonly Profile[]): v.GenericSchema<Pick<Profile, 'name'>> {
  const usedNames = otherProfiles.map((profile) => profile.name);
  return v.object({ name: v.pipe(ProfileNameSchema, excludeNames(usedNames, DUPLICATE_PROFILE_NAME_MESSAGE)) });
}

/** The first unused name of `Vim`, `Vim 2`, `Vim 3`, and so on. */
export function suggestProfileName(baseName: string, profiles: readonly Profile[]): string {
  const usedNames = profiles.map((profile) => profile.name);
  let name = baseName;
  for (let suffix = 2; includesName(usedNames, name); suffix++) name = `${baseName} ${suffix}`;
  return name;
}
