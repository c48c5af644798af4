const MAX_LISTED_NAME_COUNT: number = 3;

/** Such as `English, Korean, Thai` or `English, Korean and 2 more`. */
export function formatNames(names: readonly string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(', ');
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return `${listedNames.join(', ')} and ${names.length - listedNames.length} more`;
}
