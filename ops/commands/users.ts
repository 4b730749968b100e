import type { Command } from 'commander';
import type { IssuedActivation } from '../../domain';
import {
  createAdministrator,
  freeUserId,
  resetPassword,
} from '../../functions/src/access/operatorOperations';
import {
  parseNameArgument,
  parseOrgIdArgument,
  parseUserIdArgument,
} from '../argumentParsers';
import type { ContextProvider } from '../connect';

function addLoginCommand(parent: Command, name: string): Command {
  return parent
    .command(name)
    .argument('<org-id>', 'the organization', parseOrgIdArgument)
    .argument(
      '<user-id>',
      'the ID that the user types to sign in',
      parseUserIdArgument
    );
}

function printActivation({
  activationCode,
  expiresAt,
}: IssuedActivation): void {
  console.log(`Activation code: ${activationCode}`);
  console.log(
    `It works once, until ${new Date(expiresAt).toISOString()}, and cannot be shown again.`
  );
}

export function addAdministratorCommands(
  program: Command,
  getContext: ContextProvider
): void {
  const adminCommand = program
    .command('admin')
    .description('create an administrator');

  addLoginCommand(adminCommand, 'create')
    .description('create an administrator and print their activation code')
    .requiredOption(
      '--name <name>',
      "the person's full name",
      parseNameArgument
    )
    .action(
      async (orgId: string, userId: string, { name }: { name: string }) => {
        const activation = await createAdministrator(await getContext(), {
          orgId,
          userId,
          displayName: name,
        });
        console.log(`Created administrator ${userId} in ${orgId}.`);
        printActivation(activation);
      }
    );
}

export function addUserCommands(
  program: Command,
  getContext: ContextProvider
): void {
  const userCommand = program
    .command('user')
    .description('reset a password or free a user ID');

  addLoginCommand(userCommand, 'reset-password')
    .description(
      "invalidate a user's credential and sessions, and print an activation code"
    )
    .action(async (orgId: string, userId: string) => {
      const activation = await resetPassword(await getContext(), {
        orgId,
        userId,
      });
      console.log(
        `Reset the password of ${userId} in ${orgId} and signed out all devices.`
      );
      printActivation(activation);
    });

  addLoginCommand(userCommand, 'free-id')
    .description(
      'delete a user who never held a role, so that the ID can be requested again'
    )
    .action(async (orgId: string, userId: string) => {
      await freeUserId(await getContext(), { orgId, userId });
      console.log(`The user ID ${userId} is free in ${orgId}.`);
    });
}
