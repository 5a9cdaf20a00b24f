import { readdirSync, readFileSync } from 'node:fs';

import { contractPath, schemaErrors } from '../../../test-utils/exports';
import { readDetails } from '../details';
import { readKeptText } from '../keptText';
import { readReceipt } from '../receipt';

describe.each(['provenance', 'receipt', 'details', 'text'])('the %s schema', (schema) => {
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

test.each([
  ['receipt', readReceipt],
  ['details', readDetails],
  ['text', readKeptText],
])("the app's reader of the %s agrees with its schema", (schema, read) => {
  for (const kind of ['valid', 'malformed']) {
    const folder = contractPath('fixtures', schema, kind);
    const isWrong = (name) =>
      (read(readFileSync(`${folder}/${name}`)) !== null) !== (kind === 'valid');
    expect(readdirSync(folder).filter(isWrong)).toEqual([]);
  }
});
