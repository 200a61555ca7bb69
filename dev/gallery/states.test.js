import { readdirSync } from 'node:fs';
import { findContractViolations } from '../../test/contract';
import { toResponse } from '../api/memoryApi';

const fileNames = readdirSync(`${__dirname}/states`);

// A function's response depends on its request, and a symbol stands for no response.
const isResponse = ([, record]) => !['function', 'symbol'].includes(typeof record);

function findRecordViolations(records) {
  return Object.entries(records)
    .filter(isResponse)
    .flatMap(([route, record]) => {
      const [method, path] = route.split(' ');
      return findContractViolations({ request: { method, path }, response: toResponse(record) });
    });
}

test.each(fileNames)('the records of %s follow the contract', fileName => {
  const { defaultRecords = {}, states } = require(`./states/${fileName}`);
  const stateRecords = states.map(({ records, user }) => ({
    ...(user && { 'GET /me': user }),
    ...records,
  }));

  expect([defaultRecords, ...stateRecords].flatMap(findRecordViolations)).toEqual([]);
});

test('state names are unique', () => {
  const names = fileNames.flatMap(fileName =>
    require(`./states/${fileName}`).states.map(state => state.name),
  );

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
