import { checkExactlyOnce, haveSameFields } from './history';

export function checkInstructions({ payments, instructions }, check) {
  checkExactlyOnce(
    check,
    payments.filter(({ status }) => status === 'released').map(({ id }) => id),
    instructions.map(({ id }) => id),
    {
      missingRule: 'a released payment must have exactly one instruction',
      unexpectedRule: 'only a released payment may have an instruction',
    }
  );
  for (const instruction of instructions) {
    const payment = payments.find(({ id }) => id === instruction.id);
    check(
      haveSameFields(instruction, payment),
      'an instruction must equal what was approved',
      instruction.id
    );
  }
}
