import { Command, Option } from 'commander';
import { addAccountCommands } from './commands/accounts';
import {
  addMarketCommands,
  addOrganizationCommands,
  addSsoCommands,
} from './commands/organizations';
import { addPaymentCommands } from './commands/payments';
import { addRateCommands } from './commands/rates';
import { addStatementCommands } from './commands/statements';
import { addAdministratorCommands, addUserCommands } from './commands/users';
import { connectToProject } from './connect';

const program = new Command('ops')
  .description(
    "The bank operator's commands for Countersign. Run as: npm run ops -- <command>"
  )
  .addOption(
    new Option('--project <id>', 'the Firebase project').env('GCLOUD_PROJECT')
  )
  .configureHelp({ showGlobalOptions: true })
  .addHelpText(
    'after',
    `
A live project is reached with Application Default Credentials. For the
emulators, set FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST.
See docs/operating.md.`
  );

for (const addCommands of [
  addOrganizationCommands,
  addAdministratorCommands,
  addAccountCommands,
  addUserCommands,
  addMarketCommands,
  addSsoCommands,
  addStatementCommands,
  addPaymentCommands,
  addRateCommands,
]) {
  addCommands(program, () => connectToProject(program.opts().project));
}

program
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
