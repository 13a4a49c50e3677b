import { queryBookingsOf } from '@carrel/backend/models/bookings';
import { readQuery } from '@carrel/backend/models/database';
import { findOfficeHours } from '@carrel/backend/models/officeHours';
import { suspendAccount } from '@carrel/backend/models/suspension';
import { exportDataEndpoint, requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import {
  bookSlotEndpoint,
  cancelBookingEndpoint,
  listSlotsEndpoint,
  ownOfficeHoursEndpoint,
  setOfficeHoursEndpoint,
} from '@carrel/common/api/officeHours';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@carrel/common/duration';
import { PURGE_DELAY_DAYS } from '@carrel/common/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { connectMembers, listMessages, listNoticeKinds } from '../support/chats';
import { createMember, type Member, type MemberOptions } from '../support/members';
import { createOfficeHoursChat, TUESDAY_OFFICE_HOURS } from '../support/officeHours';

// Warsaw's clocks go forward on Sunday 28 March 2027, between these two Tuesdays.
const FIRST_SLOT_START = Date.parse('2027-03-23T15:00+01:00');
const SECOND_SLOT_START = Date.parse('2027-03-30T15:00+02:00');

interface ConnectedStudent {
  student: Member;
  connectionId: string;
}

beforeEach(() => backend.setTime(new Date(FIRST_SLOT_START - DAY_MS)));

async function connectStudent(host: Member, options?: MemberOptions): Promise<ConnectedStudent> {
  const student = await createMember(options);
  return { student, connectionId: await connectMembers(student, host) };
}

function bookSlot({ student, connectionId }: ConnectedStudent, startsAt = FIRST_SLOT_START) {
  return student.call(bookSlotEndpoint, { connectionId, startsAt });
}

async function listStartTimes({ student, connectionId }: ConnectedStudent) {
  const { slots } = await student.call(listSlotsEndpoint, { connectionId });
  return slots.map(({ startsAt }) => startsAt);
}

async function createBooking() {
  const chat = await createOfficeHoursChat();
  return { ...chat, ...(await bookSlot(chat)) };
}

function listBookings({ userId }: Member) {
  return readQuery(queryBookingsOf(userId));
}

function listReminders({ userId }: Member) {
  return backend.pushChannel.sentPushes
    .filter((push) => push.userId === userId && push.body.startsWith('Office hours with'))
    .map(({ body }) => body);
}

async function runScheduleAt(epochMs: number) {
  backend.setTime(new Date(epochMs));
  await backend.runSchedule();
}

describe('schedules', () => {
  test('a mentor reads back the schedule they saved', async () => {
    const mentor = await createMember({ role: 'mentor' });
    await mentor.call(setOfficeHoursEndpoint, TUESDAY_OFFICE_HOURS);
    expect(await mentor.call(ownOfficeHoursEndpoint, {})).toEqual({
      officeHours: TUESDAY_OFFICE_HOURS,
    });
  });

  test('a student cannot offer office hours', async () => {
    const student = await createMember();
    await expect(student.call(setOfficeHoursEndpoint, TUESDAY_OFFICE_HOURS)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test.each([
    ['an unknown time zone', { timeZone: 'Europe/Atlantis' }],
    [
      'overlapping slots',
      { weeklySlots: [0, 15].map((minute) => ({ weekday: 2 as const, hour: 15, minute })) },
    ],
  ])('a schedule with %s is refused', async (_name, changes) => {
    const mentor = await createMember({ role: 'mentor' });
    await expect(
      mentor.call(setOfficeHoursEndpoint, { ...TUESDAY_OFFICE_HOURS, ...changes }),
    ).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('a weekly 15:00 slot stays at 15:00 for its owner across daylight saving', async () => {
    expect(await listStartTimes(await createOfficeHoursChat())).toEqual([
      FIRST_SLOT_START,
      SECOND_SLOT_START,
    ]);
  });

  test('a moved slot is not offered while it overlaps an earlier booking', async () => {
    const { professor } = await createBooking();
    await professor.call(setOfficeHoursEndpoint, {
      ...TUESDAY_OFFICE_HOURS,
      weeklySlots: [{ weekday: 2, hour: 15, minute: 15 }],
    });
    expect(await listStartTimes(await connectStudent(professor))).toEqual([
      SECOND_SLOT_START + 15 * MINUTE_MS,
    ]);
  });
});

describe('booking', () => {
  test('a booking notifies the host', async () => {
    const { professor } = await createBooking();
    expect(await listNoticeKinds(professor)).toContain('bookingCreated');
  });

  test('of twenty students who take one slot at once, exactly one gets it', async () => {
    const { professor } = await createOfficeHoursChat();
    const students = [];
    for (let index = 0; index < 20; index++) students.push(await connectStudent(professor));
    const results = await Promise.allSettled(students.map((student) => bookSlot(student)));
    const errorCodes = results.flatMap((result) =>
      result.status === 'rejected' ? result.reason.code : [],
    );
    expect(errorCodes).toEqual(Array(19).fill('slot_unavailable'));
    expect(await listBookings(professor)).toHaveLength(1);
  });

  test("a student who takes two of a host's slots at once gets one", async () => {
    const chat = await createOfficeHoursChat();
    const results = await Promise.allSettled([bookSlot(chat), bookSlot(chat, SECOND_SLOT_START)]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'already_booked' } },
    ]);
  });

  test('a student can book again once their booking has ended', async () => {
    const booking = await createBooking();
    backend.setTime(new Date(FIRST_SLOT_START + 30 * MINUTE_MS));
    await expect(bookSlot(booking, SECOND_SLOT_START)).resolves.toHaveProperty('bookingId');
  });

  test('a student cannot book two hosts at the same time', async () => {
    const { student } = await createBooking();
    const { professor: otherHost } = await createOfficeHoursChat();
    const connectionId = await connectMembers(student, otherHost);
    await expect(bookSlot({ student, connectionId })).rejects.toMatchObject({
      code: 'booking_conflict',
    });
  });

  test.each([
    ['off the schedule', FIRST_SLOT_START + MINUTE_MS],
    ['in the past', FIRST_SLOT_START - 7 * DAY_MS],
    ['beyond the booking horizon', SECOND_SLOT_START + 7 * DAY_MS],
  ])('a time %s is refused', async (_name, startsAt) => {
    await expect(bookSlot(await createOfficeHoursChat(), startsAt)).rejects.toMatchObject({
      code: 'slot_unavailable',
    });
  });

  test('a connected mentor cannot book', async () => {
    const { professor } = await createOfficeHoursChat();
    await expect(
      bookSlot(await connectStudent(professor, { role: 'mentor' })),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("a student cannot book through someone else's connection", async () => {
    const { connectionId } = await createOfficeHoursChat();
    await expect(bookSlot({ student: await createMember(), connectionId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('cancelling', () => {
  test.each([
    ['student', 'professor'],
    ['professor', 'student'],
  ] as const)('a cancellation by the %s notifies the %s', async (actor, recipient) => {
    const booking = await createBooking();
    await booking[actor].call(cancelBookingEndpoint, { bookingId: booking.bookingId });
    expect(await listNoticeKinds(booking[recipient])).toContain('bookingCancelled');
  });

  test('a cancelled slot can be booked again, with a chat message for each step', async () => {
    const booking = await createBooking();
    await booking.student.call(cancelBookingEndpoint, { bookingId: booking.bookingId });
    await bookSlot(booking);
    const messages = await listMessages(booking.connectionId);
    expect(messages.map(({ body }) => body)).toEqual([
      'connected',
      'bookingCreated',
      'bookingCancelled',
      'bookingCreated',
    ]);
  });

  test("another of the host's students cannot cancel a booking", async () => {
    const { professor, bookingId } = await createBooking();
    const { student: otherStudent } = await connectStudent(professor);
    await expect(otherStudent.call(cancelBookingEndpoint, { bookingId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a block removes the booking', async () => {
    const { student, professor } = await createBooking();
    await professor.call(blockUserEndpoint, { userId: student.userId });
    expect(await listBookings(professor)).toEqual([]);
  });

  test.each([
    ['list slots', listStartTimes],
    ['book', bookSlot],
  ])('a blocked student cannot %s', async (_name, sendRequest) => {
    const chat = await createOfficeHoursChat();
    await chat.professor.call(blockUserEndpoint, { userId: chat.student.userId });
    await expect(sendRequest(chat)).rejects.toMatchObject({ code: 'connection_inactive' });
  });

  test("a ban removes the host's bookings", async () => {
    const { student, professor } = await createBooking();
    await suspendAccount(backend.getContext(), professor.userId, { status: 'banned' });
    expect(await listBookings(student)).toEqual([]);
  });
});

describe('reminders', () => {
  test('both members are reminded once, by pseudonym, an hour before', async () => {
    const { student, professor } = await createBooking();
    await runScheduleAt(FIRST_SLOT_START - HOUR_MS);
    await runScheduleAt(FIRST_SLOT_START - 55 * MINUTE_MS);
    expect(listReminders(student)).toEqual([
      `Office hours with ${professor.pseudonym} start soon.`,
    ]);
    expect(listReminders(professor)).toEqual([
      `Office hours with ${student.pseudonym} start soon.`,
    ]);
  });

  test.each([
    ['two hours before', FIRST_SLOT_START - 2 * HOUR_MS],
    ['after the end', FIRST_SLOT_START + HOUR_MS],
  ])('no reminder is sent %s', async (_name, epochMs) => {
    const { student } = await createBooking();
    await runScheduleAt(epochMs);
    expect(listReminders(student)).toEqual([]);
  });
});

describe('personal data', () => {
  test("a host's export holds the schedule and the booked times", async () => {
    const { professor } = await createBooking();
    expect(await professor.call(exportDataEndpoint, {})).toMatchObject({
      officeHours: TUESDAY_OFFICE_HOURS,
      bookings: [{ startsAt: new Date(FIRST_SLOT_START).toISOString() }],
    });
  });

  test("the purge removes a host's schedule and bookings", async () => {
    const { student, professor } = await createBooking();
    await professor.call(requestDeletionEndpoint, { isConfirmed: true });
    backend.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
    await backend.runSchedule();
    expect(await findOfficeHours(professor.userId)).toBeUndefined();
    expect(await listBookings(student)).toEqual([]);
  });
});
