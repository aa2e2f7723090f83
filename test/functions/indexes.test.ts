// The emulator runs a query that lacks its index, so these tests read the source instead.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/**
 * Every sort, range or array clause in production code, with the collections that it runs on.
 * Each is combined with an `ownerId` filter. Equality filters alone need no composite index.
 */
const COMPOSITE_QUERIES = [
  ['functions/src/taxes/deleteTax.ts', 'taxIds CONTAINS', ['transactions']],
  ['src/services/billing/fetchSnapLedgerPage.ts', 'createdAt DESCENDING', ['snapLedger']],
  ['src/services/firebase/productReads.ts', 'syncedAt ASCENDING', ['products']],
  ['src/services/sales/createSalesQueries.ts', 'createdAt DESCENDING', ['transactions']],
  ['src/services/sales/fetchSalesForExport.ts', 'localDate ASCENDING', ['transactions', 'refunds']],
  ['src/services/sales/subscribeToSummaries.ts', 'localDate ASCENDING', ['salesSummaries']],
];

/** Queries on one field, which Firestore indexes by itself. */
const SINGLE_FIELD_QUERIES = [
  ['functions/src/purchases/purchaseRecords.ts', 'unconsumedReceipt.store ASCENDING'],
];

const CLAUSE_PATTERN = /\b(where|orderBy)\(\s*'([\w.]+)'(?:,\s*'([^']+)')?/g;

function getIndexMode(method, operator) {
  if (method === 'orderBy') return operator === 'desc' ? 'DESCENDING' : 'ASCENDING';
  if (operator === '==' || operator === 'in') return 'EQUALITY';
  return operator.startsWith('array-contains') ? 'CONTAINS' : 'ASCENDING';
}

function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => `${directory}/${file.replaceAll(path.sep, '/')}`);
}

function listClauses(file) {
  const source = readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');
  return [...source.matchAll(CLAUSE_PATTERN)].map(([, method, field, operator]) => ({
    file,
    field,
    mode: getIndexMode(method, operator),
  }));
}

function describeIndex({ collectionGroup, fields }) {
  const fieldTexts = fields.map(
    (field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  return `${collectionGroup}: ${fieldTexts.join(', ')}`;
}

const clauses = ['src', 'functions/src'].flatMap(listSourceFiles).flatMap(listClauses);

it('lists every sort, range and array clause of the app and the functions', () => {
  const foundClauses = clauses
    .filter(({ mode }) => mode !== 'EQUALITY')
    .map(({ file, field, mode }) => `${file} ${field} ${mode}`);
  const listedClauses = [...COMPOSITE_QUERIES, ...SINGLE_FIELD_QUERIES].map(
    ([file, clause]) => `${file} ${clause}`,
  );

  expect(new Set(foundClauses)).toEqual(new Set(listedClauses));
});

it('declares exactly the indexes that the composite queries need', () => {
  const expectedIndexes = COMPOSITE_QUERIES.flatMap(([, clause, collections]) =>
    collections.map((collection) => `${collection}: ownerId ASCENDING, ${clause}`),
  );

  expect(new Set(indexes.map(describeIndex))).toEqual(new Set(expectedIndexes));
});

it('exempts no field that an equality filter uses', () => {
  const exemptFields = fieldOverrides.map(({ fieldPath }) => fieldPath);

  expect(
    clauses.filter(({ field, mode }) => mode === 'EQUALITY' && exemptFields.includes(field)),
  ).toEqual([]);
});
