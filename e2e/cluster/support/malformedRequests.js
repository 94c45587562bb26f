import fc from 'fast-check';

import { buildMalformedArbitrary } from './malformedValues.js';

const UUID_PATTERN = /^[\da-f-]{36}$/;

/** The inputs of an OpenAPI operation. The whole body is one too, with the location `root`. */
export const listFields = ({ parameters = [], requestBody }) => {
  const [{ schema: bodySchema } = {}] = Object.values(requestBody?.content ?? {});
  const bodyFields = Object.entries(bodySchema?.properties ?? {}).map(([name, schema]) => ({
    in: 'body',
    name,
    schema,
    required: bodySchema.required?.includes(name),
  }));
  const rootFields = bodySchema ? [{ in: 'root', name: 'body', schema: bodySchema }] : [];
  return [...parameters, ...bodyFields, ...rootFields];
};

const buildValidArbitrary = (schema, realValue) => {
  const [type] = [schema.type].flat();
  if (realValue !== undefined) return fc.constant(realValue);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid({ version: 4 });
  if (type === 'boolean') return fc.boolean();
  if (type === 'number' || type === 'integer') return fc.constant(1);
  if (type === 'array') return fc.tuple(buildValidArbitrary(schema.items));
  return fc.constant('Valid test text');
};

const buildFieldArbitrary = (field, path, realValues) => {
  // `id` in /posts/{id} takes the real value named `posts`.
  const realValue = realValues[field.name === 'id' ? path.split('/')[1] : field.name];
  const arbitrary = buildValidArbitrary(field.schema, realValue);
  if (field.required) return arbitrary;
  // An optional text can have a format that the schema does not state, such as a phone number.
  const isKnownValid =
    realValue !== undefined || field.schema.enum || field.schema.type === 'boolean';
  return isKnownValid ? fc.option(arbitrary, { nil: undefined, freq: 3 }) : fc.constant(undefined);
};

const encodeText = (value) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

const assembleRequest = (path, fields, values) => {
  const getValues = (location, encodeValue = encodeText) =>
    Object.fromEntries(
      fields.flatMap((field, index) =>
        field.in === location && values[index] !== undefined
          ? [[field.name, encodeValue(values[index])]]
          : [],
      ),
    );
  const query = Object.entries(getValues('query')).map((entry) => entry.join('='));
  const hasBody = fields.some((field) => field.in === 'root');
  return {
    url: `${path.replace(/\{(\w+)\}/g, (_, name) => getValues('path')[name])}?${query.join('&')}`,
    headers: getValues('header'),
    ...(hasBody && {
      body: getValues('body', structuredClone),
      ...getValues('root', structuredClone),
    }),
  };
};

/** Requests that are valid apart from at most one field. `realValues` maps names to real data. */
export const buildRequestArbitrary = (path, fields, realValues) => {
  const realIds = [...new Set(Object.values(realValues))].filter((value) =>
    UUID_PATTERN.test(value),
  );
  const validArbitraries = fields.map((field) => buildFieldArbitrary(field, path, realValues));
  const malformedTuples = fields.map(({ name, schema }, index) =>
    fc.tuple(...validArbitraries.with(index, buildMalformedArbitrary(name, schema, realIds))),
  );
  return fc
    .oneof(fc.tuple(...validArbitraries), ...malformedTuples)
    .map((values) => assembleRequest(path, fields, values));
};
