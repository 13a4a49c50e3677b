import { MEMBER_ROLES } from '@carrel/common/entities/user';
import { canSee } from '@carrel/common/rules/visibility';
import fc from 'fast-check';
import { expect, test } from 'vitest';

fc.configureGlobal({ seed: 2027 });

const UNBLOCKED = { isBlocked: false, now: new Date('2030-06-01') };

function createPersonArbitrary(adultFrom: string, statuses = ['active']) {
  return fc.record({
    userId: fc.noBias(fc.uuid()),
    role: fc.constantFrom(...MEMBER_ROLES),
    status: fc.constantFrom(...statuses),
    adultFrom: fc.constant(new Date(adultFrom)),
    verificationMethod: fc.constantFrom(null, 'email', 'document'),
  });
}

const adults = createPersonArbitrary('2020-01-01');
const minors = createPersonArbitrary('2033-01-01');
const activePeople = fc.oneof(adults, minors);

test('an adult never sees a minor', () => {
  fc.assert(fc.property(adults, minors, (viewer, target) => !canSee(viewer, target, UNBLOCKED)));
});

test('a minor sees an adult only if a moderator verified them as a mentor or professor', () => {
  fc.assert(
    fc.property(minors, adults, (viewer, target) => {
      expect(canSee(viewer, target, UNBLOCKED)).toBe(
        target.role !== 'student' && target.verificationMethod === 'document',
      );
    }),
  );
});

test.each([
  ['adults', adults],
  ['minors', minors],
])('%s see each other', (_name, people) => {
  fc.assert(fc.property(people, people, (viewer, target) => canSee(viewer, target, UNBLOCKED)));
});

test('a blocked pair never see each other', () => {
  fc.assert(
    fc.property(
      activePeople,
      activePeople,
      (viewer, target) => !canSee(viewer, target, { ...UNBLOCKED, isBlocked: true }),
    ),
  );
});

test('a banned or deleting person sees nobody and is seen by nobody', () => {
  const suspendedPeople = createPersonArbitrary('2020-01-01', ['banned', 'deleting']);
  fc.assert(
    fc.property(
      suspendedPeople,
      activePeople,
      (suspended, other) =>
        !canSee(suspended, other, UNBLOCKED) && !canSee(other, suspended, UNBLOCKED),
    ),
  );
});
