import { readFile, writeFile } from 'node:fs/promises';
import { getEmulatorContext } from '../../../dev/emulators/serverContext';
import { runOps } from '../../support/commandLine';
import { PASSWORD } from '../../support/team';
import { ACCOUNT_NUMBER, buildCamt } from '../../unit/ops/support/camtBuilder';
import { expect, test } from '../support/fixtures';
import { fillPaymentForm } from '../support/flows';
import { activateAccount, addUser } from '../support/onboarding';

const ORG_ID = 'first-customer';

async function runCommand(command, ...extraArguments) {
  const result = await runOps(getEmulatorContext(), [
    ...command.split(' '),
    ...extraArguments,
  ]);
  expect(result).toMatchObject({ exitCode: 0 });
  return result.stdout;
}

test("a new organization goes from the operator's commands to a booked payment", async ({
  openApp,
}, testInfo) => {
  async function activateUser(userId, code) {
    const app = await openApp();
    await activateAccount(
      app,
      { orgId: ORG_ID, userId, password: PASSWORD },
      code
    );
    return app;
  }

  await runCommand('market biometrics AT on');
  await runCommand(
    `org create ${ORG_ID} --name First --market AT --currency EUR --time-zone Europe/Vienna`
  );
  await runCommand(
    `account create ${ORG_ID} --name Operating --number ${ACCOUNT_NUMBER} --currency EUR`
  );
  const [, code] = (
    await runCommand(`admin create ${ORG_ID} admin --name Ingrid`)
  ).match(/Activation code: (\S+)/);

  const admin = await activateUser('admin', code);
  await admin.openTab('Users');
  const initiator = await activateUser(
    'tomas',
    await addUser(admin, 'tomas', 'Initiator')
  );
  const authorizer = await activateUser(
    'amara',
    await addUser(admin, 'amara', 'Authorizer')
  );
  const releaser = await activateUser(
    'mei',
    await addUser(admin, 'mei', 'Releaser')
  );

  await fillPaymentForm(initiator, {
    'Beneficiary name': 'Žofia & Söhne',
    'Amount': '731.40',
  });
  await initiator.tapButton('Submit');
  await authorizer.swipeRow('PO-1', 'right');
  await authorizer.confirmWithFaceId('Authorize');
  await releaser.swipeRow('PO-1', 'right');
  await releaser.confirmWithFaceId('Release');
  await releaser.expectText('You released 1 payment.');

  const paths = (await runCommand('payments export -o', testInfo.outputPath()))
    .trim()
    .split('\n');
  const messages = await Promise.all(
    paths.map((path) => readFile(path, 'utf8'))
  );
  const message = messages.find((xml) => xml.includes(ACCOUNT_NUMBER));
  expect(message).toContain('Žofia &amp; Söhne');
  expect(message).toContain('731.40');

  await releaser.openTab('Balances');
  await expect(releaser.getRow('Operating')).toContainText(
    'No balance reported yet'
  );
  const time = new Date().toISOString();
  const statementPath = testInfo.outputPath('statement.xml');
  await writeFile(
    statementPath,
    buildCamt({
      balances: ['CLBD', 'CLAV'].map((type) => ({
        type,
        amount: '9268.60',
        time,
      })),
      entries: [{ amount: '-731.40', time, name: 'Žofia & Söhne' }],
    })
  );
  await runCommand('statement import', statementPath);
  await expect(releaser.getRow('Operating')).toContainText('9,268.60 EUR');
});
