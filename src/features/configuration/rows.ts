import type { Configuration, Row } from './schemas';

export type RowUpdate = (row: Row) => Row;

/** An undefined `profileId` selects the default row. */
export function updateRow(
  configuration: Configuration,
  profileId: string | undefined,
  update: RowUpdate,
): Configuration {
  if (profileId === undefined) return { ...configuration, defaultRow: update(configuration.defaultRow) };
  return {
    ...configuration,
    profiles: configuration.profiles.map((profile) =>
      profile.id === profileId ? { ...profile, row: update(profile.row) } : profile,
    ),
  };
}

export function mapRows(configuration: Configuration, update: RowUpdate): Configuration {
  return {
    ...configuration,
    defaultRow: update(configuration.defaultRow),
    profiles: configuration.profiles.map((profile) => ({ ...profile, row: update(profile.row) })),
  };
}
