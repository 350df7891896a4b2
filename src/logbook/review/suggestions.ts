import { findReviewViolations, type Trip, type TripCategory } from '../../domain/trip';
import type { Logbook } from '../logbook';
import { findTripDefaults } from '../preferences';
import { findPlainRecord } from '../records/records';
import { findOutboundTrip, findSimilarTrip, type ComparedTrip, type SimilarityReason } from './similarTrips';
import { hasUncommittedFields, type TripSummary } from '../trips/tripSummaries';

export type TripClassification = Pick<Trip, 'category' | 'purpose' | 'partnerId' | 'companyId'>;

/** Values with which a draft can be marked reviewed. They include those that the user has already entered. */
export interface Suggestion extends TripClassification {
  category: Exclude<TripCategory, 'unclassified'>;
  reason: SimilarityReason | 'wayBack';
  /** Empty if `partnerId` is null. */
  partnerName: string;
  /** Empty unless the suggestion moves the trip to another company. */
  newCompanyName: string;
}

/** Fills the empty fields of `trip` from `source`. Returns undefined if they disagree or the result is incomplete. */
function buildSuggestion(
  logbook: Logbook,
  trip: TripClassification,
  source: TripClassification,
  reason: Suggestion['reason'],
): Suggestion | undefined {
  const { category } = source;
  if (category === 'unclassified' || (trip.category !== 'unclassified' && trip.category !== category)) return undefined;

  const partnerId = category === 'business' ? source.partnerId : null;
  if (trip.partnerId !== null && trip.partnerId !== partnerId) return undefined;
  const partner = partnerId === null ? undefined : findPlainRecord(logbook, 'partners', partnerId);
  if (partnerId !== null && (!partner || partner.archived)) return undefined;

  const purpose = trip.purpose || (category === 'private' ? '' : source.purpose);
  if (findReviewViolations({ category, purpose, partnerId }).length > 0) return undefined;

  // A company other than the default one is the user's own choice.
  const mayChangeCompany =
    source.companyId !== trip.companyId && trip.companyId === findTripDefaults(logbook)?.companyId;
  const sourceCompany = mayChangeCompany ? findPlainRecord(logbook, 'companies', source.companyId) : undefined;
  const newCompany = sourceCompany?.archived ? undefined : sourceCompany;

  return {
    category,
    purpose,
    partnerId,
    companyId: newCompany?.id ?? trip.companyId,
    reason,
    partnerName: partner?.name ?? '',
    newCompanyName: newCompany?.name ?? '',
  };
}

function suggestFromHistory(logbook: Logbook, trip: ComparedTrip): Suggestion | undefined {
  const match = findSimilarTrip(logbook, trip);
  return match && buildSuggestion(logbook, trip, match.source, match.reason);
}

/** Proposes a classification for an incomplete draft from the user's own trips. It changes nothing. */
export function findSuggestion(logbook: Logbook, trip: TripSummary): Suggestion | undefined {
  const isIncompleteDraft = trip.status === 'draft' && findReviewViolations(trip).length > 0;
  if (!isIncompleteDraft || hasUncommittedFields(logbook, trip.id)) return undefined;

  const outboundTrip = findOutboundTrip(logbook, trip);
  if (!outboundTrip) return suggestFromHistory(logbook, trip);
  const isOutboundComplete = findReviewViolations(outboundTrip).length === 0;
  const source = isOutboundComplete ? outboundTrip : suggestFromHistory(logbook, outboundTrip);
  return source && buildSuggestion(logbook, trip, source, 'wayBack');
}
