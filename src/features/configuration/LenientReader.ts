import * as v from 'valibot';

import { validateValue } from './validation';

const ArraySchema = v.array(v.unknown());

// valibot's object schemas accept arrays.
const ObjectSchema = v.custom<Record<string, unknown>>(
  (input) => typeof input === 'object' && input !== null && !Array.isArray(input),
  'Expected an object.',
);

/** Reads one node of a parsed JSON value. An invalid node is recorded in `problems` and reads as absent. */
export class LenientReader {
  constructor(
    private readonly input: unknown,
    private readonly problems: Set<string>,
    private readonly path: string = '',
  ) {}

  readValue<Value>(schema: v.GenericSchema<unknown, Value>): Value | undefined {
    if (this.input === undefined) return undefined;
    const result = validateValue(schema, this.input, this.path);
    if (result.isValid) return result.value;
    this.problems.add(result.problem);
    return undefined;
  }

  /** Omits each item for which `readItem` returns undefined. */
  readList<Item>(readItem: (reader: LenientReader, index: number) => Item | undefined): Item[] | undefined {
    return this.readValue(ArraySchema)
      ?.map((item, index) => readItem(new LenientReader(item, this.problems, `${this.path}[${index}]`), index))
      .filter((item) => item !== undefined);
  }

  getField(name: string): LenientReader {
    return new LenientReader(this.readValue(ObjectSchema)?.[name], this.problems, `${this.path}.${name}`);
  }
}
