import { readdirSync, readFileSync } from 'node:fs';

import { contractPath, schemaErrors } from '../../../test-utils/exports';

describe.each(['provenance', 'receipt'])('the %s schema', (schema) => {
  const fixtures = (kind) => readdirSync(contractPath('fixtures', schema, kind));
  const errorsIn = (kind, name) =>
    schemaErrors(schema, JSON.parse(readFileSync(contractPath('fixtures', schema, kind, name))));

  test.each(fixtures('valid'))('accepts %s', (name) => {
    expect(errorsIn('valid', name)).toEqual([]);
  });

  test.each(fixtures('malformed'))('refuses %s for the field in its name alone', (name) => {
    const errors = errorsIn('malformed', name).map((error) => JSON.stringify(error));
    expect(errors).not.toEqual([]);
    expect(errors.filter((error) => !error.includes(name.split('.')[0]))).toEqual([]);
  });
});
