import { getComparisonKey } from '../configuration/names';
import type { Configuration, Row } from '../configuration/schemas';
import { getSlotId } from '../configuration/slots';
import { findDuplicateIndex } from '../configuration/validation';
import { createKeyCatalog, type KeyCatalog } from '../functionRow/rowEntries';

interface Field {
  path: string;
  value: string;
}

function listFields<Name extends string>(
  listPath: string,
  items: readonly Record<Name, string>[],
  name: Name,
): Field[] {
  return items.map((item, index) => ({ path: `${listPath}[${index}].${name}`, value: item[name] }));
}

function findDuplicate(
  fields: readonly Field[],
  comparisonKeys: readonly string[] = fields.map(({ value }) => value),
): string | undefined {
  const field = fields[findDuplicateIndex(comparisonKeys)];
  return field && `${field.path}: “${field.value}” is used twice.`;
}

function findDuplicateName(fields: readonly Field[]): string | undefined {
  return findDuplicate(
    fields,
    fields.map(({ value }) => getComparisonKey(value)),
  );
}

function findInvalidSlot(rowPath: string, { slots }: Row, catalog: KeyCatalog): string | undefined {
  const fields = listFields(`${rowPath}.slots`, slots, 'refId');
  const slotIds = slots.map(getSlotId);
  const danglingField = fields[slotIds.findIndex((slotId) => !catalog.has(slotId))];
  if (danglingField) return `${danglingField.path}: No key has the id “${danglingField.value}”.`;
  return findDuplicate(fields, slotIds);
}

/** Checks the rules that span several values. Returns a message that names the first offending field. */
export function findInconsistency(configuration: Configuration): string | undefined {
  const { customKeys, macros, profiles, defaultRow } = configuration;
  const catalog = createKeyCatalog(configuration, true);
  const packageNameFields = profiles.flatMap(({ packageNames }, profileIndex) =>
    packageNames.map((value, index) => ({ path: `profiles[${profileIndex}].packageNames[${index}]`, value })),
  );
  return [
    findDuplicate([...listFields('customKeys', customKeys, 'id'), ...listFields('macros', macros, 'id')]),
    findDuplicateName([...listFields('customKeys', customKeys, 'label'), ...listFields('macros', macros, 'label')]),
    findDuplicate(listFields('profiles', profiles, 'id')),
    findDuplicateName(listFields('profiles', profiles, 'name')),
    findDuplicate(packageNameFields),
    findInvalidSlot('defaultRow', defaultRow, catalog),
    ...profiles.map(({ row }, index) => findInvalidSlot(`profiles[${index}].row`, row, catalog)),
  ].find((problem) => problem !== undefined);
}
