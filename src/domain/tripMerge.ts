import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { LIMITS } from './limits';
import { decodeRoute, encodeRoute } from './route';
import { convertKmToTenths, isManualTrip, type Trip, type TripCategory } from './trip';

export type MergeBlocker = 'notDraft' | 'overlap' | 'mixedOrigin' | 'odometerMismatch' | 'tooLong';

function joinDistinctTexts(texts: string[], separator: string): string {
  return uniq(compact(texts)).join(separator);
}

/** If the categories contradict each other, the user must choose again. */
function mergeCategories(first: TripCategory, second: TripCategory): TripCategory {
  if (first === 'unclassified') return second;
  return second === 'unclassified' || second === first ? first : 'unclassified';
}

/** Returns the merged trip, still with the ID of `first`. A purpose or partner that does not fit moves to the notes. */
export function calculateMergedTrip(first: Trip, second: Trip, secondPartnerName: string): Trip {
  const joinedPurpose = joinDistinctTexts([first.purpose, second.purpose], ' / ');
  const purposeFits = joinedPurpose.length <= LIMITS.shortTextLength;
  const partnerId = first.partnerId ?? second.partnerId;
  const displacedTexts = [purposeFits ? '' : second.purpose, second.partnerId === partnerId ? '' : secondPartnerName];
  return {
    ...first,
    endAt: second.endAt,
    endUtcOffsetMinutes: second.endUtcOffsetMinutes,
    endAddress: second.endAddress,
    endLat: second.endLat,
    endLon: second.endLon,
    odoEnd: second.odoEnd,
    gpsKm: (convertKmToTenths(first.gpsKm) + convertKmToTenths(second.gpsKm)) / 10,
    simplifiedRoute: encodeRoute([...decodeRoute(first.simplifiedRoute), ...decodeRoute(second.simplifiedRoute)]),
    category: mergeCategories(first.category, second.category),
    purpose: purposeFits ? joinedPurpose : first.purpose,
    partnerId,
    notes: joinDistinctTexts([first.notes, second.notes, ...displacedTexts], '\n'),
  };
}

/** True if the outer odometer values alone give the same km as the values of both trips. */
function isOdometerContinuous({ odoStart, odoEnd: firstEnd }: Trip, { odoStart: secondStart, odoEnd }: Trip): boolean {
  if (firstEnd !== secondStart) return false;
  return odoStart === null || odoEnd === null ? firstEnd === null : odoStart <= odoEnd;
}

/** Returns why two consecutive trips of one vehicle cannot become `mergedTrip`, or undefined if they can. */
export function findMergeBlocker(first: Trip, second: Trip, mergedTrip: Trip): MergeBlocker | undefined {
  if (first.status !== 'draft' || second.status !== 'draft') return 'notDraft';
  if (second.startAt < first.endAt) return 'overlap';
  if (isManualTrip(first) !== isManualTrip(second)) return 'mixedOrigin';
  if (!isOdometerContinuous(first, second)) return 'odometerMismatch';
  if (mergedTrip.notes.length > LIMITS.notesLength || mergedTrip.gpsKm > LIMITS.tripKm) return 'tooLong';
  return undefined;
}
