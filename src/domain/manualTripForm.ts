import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { LIMITS } from './limits';
import { getDateInZone, getTimeInZone, type TimeZone } from './localTime';
import { createNumberSchema, type NumberInputRule } from './numberInput';
import type { LocalDate } from './records';
import { requiredTextSchema, shortTextSchema, tripFormValuesSchema } from './tripForm';

const errorSchema = z.enum(['inFuture', 'skippedTime', 'beforeArrival', 'tooShort']);
export type ManualTripFormError = z.infer<typeof errorSchema>;

export function isManualTripFormError(message: string): message is ManualTripFormError {
  return errorSchema.safeParse(message).success;
}

interface WallClock extends TimeZone {
  getTime(): number;
}

export const TRIP_KM_RULE: NumberInputRule = { maxDecimals: 1, maxValue: LIMITS.tripKm };

const kmSchema = createNumberSchema(TRIP_KM_RULE).pipe(z.number('required').positive('tooShort'));

/** Times are `HH:mm` on the device's wall clock. */
const scheduleSchema = z.object({
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  hasReturnTrip: z.boolean(),
  returnDate: z.string(),
  returnTime: z.string(),
});

const fieldsSchema = scheduleSchema.extend({
  ...tripFormValuesSchema.pick({ category: true, vehicleId: true, companyId: true }).shape,
  startAddress: requiredTextSchema,
  endAddress: requiredTextSchema,
  km: kmSchema,
  purpose: shortTextSchema,
  partnerName: shortTextSchema,
});

type Schedule = z.infer<typeof scheduleSchema>;
export type ManualTripFormValues = z.input<typeof fieldsSchema>;

function convertToTimestamp(clock: WallClock, date: LocalDate, time: string, addedDays = 0): number {
  const wallClockMs = Date.parse(`${date}T${time}Z`) + addedDays * millisecondsInDay;
  // The offset depends on the result, so the first estimate is corrected once.
  const estimateMs = wallClockMs - clock.getUtcOffsetMinutes(wallClockMs) * millisecondsInMinute;
  return wallClockMs - clock.getUtcOffsetMinutes(estimateMs) * millisecondsInMinute;
}

export function endsOnNextDay({ startTime, endTime }: Schedule): boolean {
  return endTime < startTime;
}

/** The return trip takes as long as the outbound trip. */
export function calculateManualTripTimes(clock: WallClock, schedule: Schedule) {
  const startAt = convertToTimestamp(clock, schedule.date, schedule.startTime);
  const endAt = convertToTimestamp(clock, schedule.date, schedule.endTime, endsOnNextDay(schedule) ? 1 : 0);
  const returnStartAt = convertToTimestamp(clock, schedule.returnDate, schedule.returnTime);
  return { startAt, endAt, returnStartAt, returnEndAt: returnStartAt + endAt - startAt };
}

function findScheduleError(clock: WallClock, schedule: Schedule): [keyof Schedule, ManualTripFormError] | undefined {
  const { startAt, endAt, returnStartAt, returnEndAt } = calculateManualTripTimes(clock, schedule);
  const isSkipped = (timestampMs: number, time: string) => getTimeInZone(clock, timestampMs) !== time;
  if (isSkipped(startAt, schedule.startTime)) return ['startTime', 'skippedTime'];
  if (isSkipped(endAt, schedule.endTime)) return ['endTime', 'skippedTime'];
  if (startAt > clock.getTime()) return ['startTime', 'inFuture'];
  if (endAt > clock.getTime()) return ['endTime', 'inFuture'];
  if (!schedule.hasReturnTrip) return undefined;
  if (isSkipped(returnStartAt, schedule.returnTime)) return ['returnTime', 'skippedTime'];
  if (returnStartAt < endAt) return ['returnTime', 'beforeArrival'];
  return returnEndAt > clock.getTime() ? ['returnTime', 'inFuture'] : undefined;
}

/** The message of each issue is a `ManualTripFormError` or a `TripFormError`. */
export function createManualTripSchema(clock: WallClock) {
  return fieldsSchema.superRefine(
    (values, context) => {
      const [field, message] = findScheduleError(clock, values) ?? [];
      if (field) context.addIssue({ code: 'custom', path: [field], message });
    },
    // By default, an error in another field would hide this one.
    { when: () => true },
  );
}

/** Proposes a trip of 30 minutes that began about two hours ago, and a return trip that has just ended. */
export function createDefaultSchedule(clock: WallClock): Schedule {
  const stepMs = 30 * millisecondsInMinute;
  const startAt = (Math.floor(clock.getTime() / stepMs) - 4) * stepMs;
  const returnStartAt = startAt + 3 * stepMs;
  return {
    date: getDateInZone(clock, startAt),
    startTime: getTimeInZone(clock, startAt),
    endTime: getTimeInZone(clock, startAt + stepMs),
    hasReturnTrip: false,
    returnDate: getDateInZone(clock, returnStartAt),
    returnTime: getTimeInZone(clock, returnStartAt),
  };
}
