import fc from 'fast-check';

const MALFORMED_VALUES = [
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  '_\\',
  "'",
  '..',
  '1,2',
  'NaN',
  '9'.repeat(30),
  '0000-00-00',
  '0001-01-01T00:00:00+23:59',
  '2027-01-01T00:00:00+23:59',
  'constructor',
  'x'.repeat(300),
  [],
  [null],
  [[]],
  {},
  { id: {} },
];

function createStringArbitrary(schema, knownValues) {
  const pattern = new RegExp(schema.pattern ?? '');
  const candidates = knownValues.filter((value) => pattern.test(value));
  return candidates.length > 0 ? fc.constantFrom(...candidates) : fc.stringMatching(pattern);
}

function createValidArbitrary(schema, knownValues) {
  const createChild = (child) => createValueArbitrary(child, knownValues);
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives) return fc.oneof(...alternatives.map((child) => createValidArbitrary(child, knownValues)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  const range = { min: schema.minimum ?? schema.exclusiveMinimum ?? -1e6, max: schema.maximum ?? 1e6 };
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, child]) => [name, createChild(child)]),
        ),
        {
          requiredKeys: schema.required ?? [],
          noNullPrototype: true,
        },
      );
    case 'array':
      return schema.prefixItems
        ? fc.tuple(...schema.prefixItems.map(createChild))
        : fc.array(createChild(schema.items ?? {}), {
            minLength: schema.minItems ?? 0,
            maxLength: (schema.minItems ?? 0) + 2,
          });
    case 'integer':
      return fc.oneof(fc.constantFrom(range.min, range.max), fc.nat(20));
    case 'number':
      return fc.double({ ...range, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return createStringArbitrary(schema, knownValues);
  }
}

/** Values that mostly follow `schema`, so that one malformed part reaches code past the other checks. */
function createValueArbitrary(schema, knownValues) {
  return fc.oneof(
    { weight: 7, arbitrary: createValidArbitrary(schema, knownValues) },
    { weight: 1, arbitrary: fc.constantFrom(...MALFORMED_VALUES) },
  );
}

const encodeValue = (value) => encodeURIComponent(String(value).toWellFormed());

/** Generates `{ url, body }` for one OpenAPI operation. `knownValues` are strings that exist on the server, such as ids. */
export function createRequestArbitrary(pathTemplate, { parameters = [], requestBody }, knownValues) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return fc
    .tuple(
      fc.tuple(
        ...parameters.map(({ schema, required }) => {
          const arbitrary = createValueArbitrary(schema, knownValues);
          return required ? arbitrary : fc.option(arbitrary, { nil: undefined, freq: 2 });
        }),
      ),
      bodySchema ? createValueArbitrary(bodySchema, knownValues) : fc.constant(undefined),
    )
    .map(([values, body]) => {
      let path = pathTemplate;
      const query = [];
      parameters.forEach(({ name, in: location }, index) => {
        if (location === 'path') path = path.replace(`{${name}}`, encodeValue(values[index]));
        else if (values[index] !== undefined) query.push(`${name}=${encodeValue(values[index])}`);
      });
      return { url: `${path}?${query.join('&')}`, body: JSON.stringify(body) };
    });
}
