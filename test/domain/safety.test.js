import { availableActions } from '@genchi/domain/safety';

test.each([
  [undefined, false, ['warn', 'suspend', 'ban']],
  [undefined, true, ['dismiss', 'warn', 'suspend', 'ban']],
  ['warn', false, ['suspend', 'ban', 'lift']],
  ['suspend', false, ['ban', 'lift']],
  ['suspend', true, ['dismiss', 'suspend', 'ban', 'lift']],
  ['ban', false, ['lift']],
])(
  'with %s in force and an open case being %s, an operator may %j',
  (sanction, hasOpenCase, actions) => {
    expect(availableActions({ sanction, hasOpenCase })).toEqual(actions);
  },
);
