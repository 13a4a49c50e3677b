import { readDocument } from '@carrel/backend/models/database';
import { getEmailCodes } from '@carrel/backend/models/emailVerification';
import { setUniversityEndpoint } from '@carrel/common/api/profiles';
import {
  confirmEmailCodeEndpoint,
  sendEmailCodeEndpoint,
  verificationStatusEndpoint,
} from '@carrel/common/api/verification';
import { DAY_MS, MINUTE_MS } from '@carrel/common/duration';
import { describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createMember, getProfile, VERIFIED, type Member } from '../support/members';
import {
  createUniversityAddress,
  EMAIL_VERIFIED,
  requestEmailCode,
  verifyByEmail,
} from '../support/verification';

const CODE_EXPIRED = { code: 'email_code_expired' };
const RATE_LIMITED = { code: 'rate_limited' };

function confirmCode(member: Member, code: string) {
  return member.call(confirmEmailCodeEndpoint, { code });
}

async function createMemberWithCode() {
  const member = await createMember();
  return { member, code: await requestEmailCode(member) };
}

async function enterWrongCodes(member: Member, code: string, attemptCount: number) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  for (let index = 0; index < attemptCount; index++) {
    await expect(confirmCode(member, wrongCode)).rejects.toMatchObject({
      code: 'email_code_wrong',
    });
  }
}

/** Rate limits count in fixed windows, so a test must not cross the end of one. */
function advanceToNextDay() {
  backend.advanceTime(DAY_MS - (backend.getTime().getTime() % DAY_MS));
}

describe('domains', () => {
  test.each([
    ['agh.edu.pl', 'agh.edu.pl'],
    ['student.agh.edu.pl', 'agh.edu.pl'],
    ['csail.mit.edu', 'mit.edu'],
    ['ceu.edu', 'ceu.hu'],
  ])('an address at %s verifies a member of %s', async (domain, universityId) => {
    const member = await createMember({ universityId });
    await verifyByEmail(member, createUniversityAddress(domain));
    expect(await getProfile(member)).toMatchObject(EMAIL_VERIFIED);
  });

  test.each(['notagh.edu.pl', 'agh.edu.pl.example.com', 'edu.pl', 'mit.edu'])(
    'an address at %s is refused for a member of agh.edu.pl',
    async (domain) => {
      const member = await createMember({ universityId: 'agh.edu.pl' });
      await expect(requestEmailCode(member, createUniversityAddress(domain))).rejects.toMatchObject(
        {
          code: 'email_domain_mismatch',
        },
      );
    },
  );

  test('an alumni address is referred to ID review', async () => {
    const address = createUniversityAddress('alum.mit.edu');
    await expect(requestEmailCode(await createMember(), address)).rejects.toMatchObject({
      code: 'email_domain_untrusted',
    });
  });

  test('an unaffiliated mentor cannot request a code', async () => {
    const mentor = await createMember({ role: 'mentor', universityId: null });
    await expect(requestEmailCode(mentor)).rejects.toMatchObject({ code: 'university_required' });
  });

  test("the status lists the university's domains", async () => {
    const member = await createMember({ universityId: 'ceu.hu' });
    const { emailDomains } = await member.call(verificationStatusEndpoint, {});
    expect(emailDomains).toEqual(['ceu.hu', 'ceu.edu']);
  });
});

describe('codes', () => {
  test('neither the code nor the address is stored in clear', async () => {
    const member = await createMember();
    const address = createUniversityAddress();
    const code = await requestEmailCode(member, address);
    const storedText = JSON.stringify(await readDocument(getEmailCodes().doc(member.userId)));
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${address}`));
  });

  test('a code works after nine minutes', async () => {
    const { member, code } = await createMemberWithCode();
    backend.advanceTime(9 * MINUTE_MS);
    await confirmCode(member, code);
    expect(await getProfile(member)).toMatchObject(EMAIL_VERIFIED);
  });

  test('a code expires after ten minutes', async () => {
    const { member, code } = await createMemberWithCode();
    backend.advanceTime(10 * MINUTE_MS);
    await expect(confirmCode(member, code)).rejects.toMatchObject(CODE_EXPIRED);
  });

  test('a code works on the fifth attempt', async () => {
    const { member, code } = await createMemberWithCode();
    await enterWrongCodes(member, code, 4);
    await confirmCode(member, code);
    expect(await getProfile(member)).toMatchObject(EMAIL_VERIFIED);
  });

  test('a code is refused on the sixth attempt', async () => {
    const { member, code } = await createMemberWithCode();
    await enterWrongCodes(member, code, 5);
    await expect(confirmCode(member, code)).rejects.toMatchObject(CODE_EXPIRED);
  });

  test('a code works once', async () => {
    const { member, code } = await createMemberWithCode();
    await confirmCode(member, code);
    await expect(confirmCode(member, code)).rejects.toMatchObject(CODE_EXPIRED);
  });

  test("another member's code is refused", async () => {
    const { code } = await createMemberWithCode();
    await expect(confirmCode(await createMember(), code)).rejects.toMatchObject(CODE_EXPIRED);
  });

  test('a code is refused after a change of university', async () => {
    const { member, code } = await createMemberWithCode();
    await member.call(setUniversityEndpoint, { universityId: 'agh.edu.pl' });
    await expect(confirmCode(member, code)).rejects.toMatchObject(CODE_EXPIRED);
  });

  test('a code can be typed in Arabic-Indic digits', async () => {
    const { member, code } = await createMemberWithCode();
    await confirmCode(
      member,
      code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]),
    );
    expect(await getProfile(member)).toMatchObject(EMAIL_VERIFIED);
  });

  test('a code does not replace an approved ID review', async () => {
    const member = await createMember({ profile: VERIFIED });
    await verifyByEmail(member);
    expect(await getProfile(member)).toMatchObject(VERIFIED);
  });
});

describe('sending', () => {
  test('an account gets five codes an hour', async () => {
    const member = await createMember();
    advanceToNextDay();
    for (let index = 0; index < 5; index++) await requestEmailCode(member);
    await expect(requestEmailCode(member)).rejects.toMatchObject(RATE_LIMITED);
  });

  test('an address gets ten codes a day, from all accounts together', async () => {
    const address = createUniversityAddress();
    advanceToNextDay();
    for (const member of [await createMember(), await createMember()]) {
      for (let index = 0; index < 5; index++) await requestEmailCode(member, address);
    }
    await expect(requestEmailCode(await createMember(), address)).rejects.toMatchObject(
      RATE_LIMITED,
    );
  });

  test('a code requested during a mail outage is sent after it', async () => {
    const member = await createMember();
    const email = createUniversityAddress();
    const { mailer } = backend.dependencies;
    backend.dependencies.mailer = { sendMail: () => Promise.reject(new Error('SMTP is down.')) };
    await member.call(sendEmailCodeEndpoint, { email });
    await expect(backend.runDueJobs()).rejects.toThrow();
    backend.dependencies.mailer = mailer;
    await backend.runDueJobs();
    expect(backend.sentMail).toMatchObject([{ to: email }]);
  });
});

describe('one address verifies one account', () => {
  test.each([
    ['the same spelling', (address: string) => address],
    ['capitals', (address: string) => address.toUpperCase()],
    ['a +tag', (address: string) => address.replace('@', '+second@')],
  ])('a second account is refused with %s', async (_description, respellAddress) => {
    const address = createUniversityAddress();
    await verifyByEmail(await createMember(), address);
    await expect(
      verifyByEmail(await createMember(), respellAddress(address)),
    ).rejects.toMatchObject({
      code: 'email_already_claimed',
    });
  });

  test('only one of two simultaneous confirmations succeeds', async () => {
    const address = createUniversityAddress();
    const [alice, bob] = await Promise.all([createMember(), createMember()]);
    const aliceCode = await requestEmailCode(alice, address);
    const bobCode = await requestEmailCode(bob, address);
    const results = await Promise.allSettled([
      confirmCode(alice, aliceCode),
      confirmCode(bob, bobCode),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a change of university resets the verification', async () => {
    const member = await createMember();
    await verifyByEmail(member);
    await member.call(setUniversityEndpoint, { universityId: 'agh.edu.pl' });
    expect(await getProfile(member)).toMatchObject({
      verification: 'none',
      verificationMethod: null,
    });
  });

  test('a change of university releases the address', async () => {
    const address = createUniversityAddress();
    const [alice, bob] = await Promise.all([createMember(), createMember()]);
    await verifyByEmail(alice, address);
    await alice.call(setUniversityEndpoint, { universityId: 'agh.edu.pl' });
    await verifyByEmail(bob, address);
    expect(await getProfile(bob)).toMatchObject(EMAIL_VERIFIED);
  });
});
