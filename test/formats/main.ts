// Checks the readers and the writer against other projects' files, which are not in this repository.
import Big from 'big.js';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { validateXML } from 'xmllint-wasm';
import { MAX_LENGTH, parseAccountNumber } from '../../domain';
import { readEcbRates } from '../../functions/src/bank/ecbRates';
import { readCamt } from '../../ops/formats/camt';
import { buildPain001 } from '../../ops/formats/pain001';
import {
  instructionsArbitrary,
  PROPERTY_OPTIONS,
} from '../unit/ops/support/arbitraries';
import { buildInstruction, MESSAGE } from '../unit/ops/support/instructions';
import { XML_VARIANTS } from '../unit/ops/support/xmlVariants';

const [inputDirectory] = process.argv.slice(2);
if (!inputDirectory || !existsSync(join(inputDirectory, 'README.md'))) {
  console.error(
    'Usage: npm run test:formats -- <directory with README.md, camt/, iban/, pain/ and rates/>'
  );
  process.exit(2);
}

function readText(path) {
  return readFileSync(join(inputDirectory, path), 'utf8');
}

function readLines(path) {
  return readText(path).trim().split(/\r?\n/);
}

/** The README has a table row for each statement file: names, booked entry count, sum. */
function readExpectedFigures(fileName) {
  const row = readLines('README.md').find((line) =>
    line.includes(`\`${fileName}\``)
  );
  assert.ok(row, `README.md has no row for ${fileName}`);
  const [, , entryCount, sum] = row.split('|').map((cell) => cell.trim());
  return { entryCount: Number(entryCount), sum: Big(sum).toFixed() };
}

function validateMessages(documents) {
  return validateXML({
    xml: documents.map((contents, index) => ({
      fileName: `${index}.xml`,
      contents,
    })),
    schema: [readText('pain/pain.001.001.09.xsd')],
  });
}

for (const fileName of readdirSync(join(inputDirectory, 'camt'))) {
  const xml = readText(`camt/${fileName}`);

  test(`${fileName} has the documented entries`, () => {
    const movements = readCamt(Buffer.from(xml)).flatMap(
      (statement) => statement.movements
    );
    const sum = movements.reduce(
      (total, { amount }) => total.plus(amount),
      Big(0)
    );
    assert.deepEqual(
      { entryCount: movements.length, sum: sum.toFixed() },
      readExpectedFigures(fileName)
    );
  });

  test(`${fileName} reads the same however it is saved`, () => {
    for (const [name, transformXml] of Object.entries(XML_VARIANTS)) {
      assert.deepEqual(
        readCamt(Buffer.from(transformXml(xml))),
        readCamt(Buffer.from(xml)),
        `Differs with ${name}`
      );
    }
  });
}

test('exported messages are valid against the pain.001.001.09 schema', async () => {
  const boundaryInstructions = [
    buildInstruction(1, { amount: '999999999999999', currency: 'JPY' }),
    buildInstruction(2, {
      beneficiaryName: '𠮷'.repeat(MAX_LENGTH.name),
      beneficiaryAccount: '0'.repeat(MAX_LENGTH.accountNumber),
      reference: '&'.repeat(MAX_LENGTH.reference),
    }),
  ];
  const samples = [
    boundaryInstructions,
    ...fc.sample(instructionsArbitrary, PROPERTY_OPTIONS),
  ];
  const { valid, rawOutput } = await validateMessages(
    samples.map((instructions) => buildPain001(MESSAGE, instructions))
  );
  assert.ok(valid, rawOutput);
});

test('the schema check refuses an invalid message', async () => {
  const xml = buildPain001(MESSAGE, [
    buildInstruction(1, { executionDate: '01.04.2026' }),
  ]);
  assert.equal((await validateMessages([xml])).valid, false);
});

test('every valid IBAN is accepted', () => {
  const misreadIbans = readLines('iban/iban-valid.txt').filter(
    (iban) => parseAccountNumber(iban).value !== iban.replaceAll(' ', '')
  );
  assert.deepEqual(misreadIbans, []);
});

test('every invalid IBAN is refused', () => {
  const acceptedIbans = readLines('iban/iban-invalid.txt').filter(
    (iban) => parseAccountNumber(iban).ok
  );
  assert.deepEqual(acceptedIbans, []);
});

test('every ECB rate is read with its date', () => {
  const xml = readText('rates/eurofxref-daily.xml');
  const [, date] = xml.match(/time='(.+?)'/);
  const expectedQuotes = [
    ...xml.matchAll(/currency='(\w+)' rate='(.+?)'/g),
  ].map(([, currency, rate]) => [currency, { rate, date }]);
  assert.deepEqual(
    Object.entries(readEcbRates(Buffer.from(xml))),
    expectedQuotes
  );
});
