import type { Trip } from '../../domain/trip';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { findSuggestion } from '../../logbook/review/suggestions';
import { ReviewPrompts } from '../review/ReviewPrompts';
import { SuggestionRow } from '../review/SuggestionRow';
import { useReviewActions } from '../review/useReviewActions';
import type { TripForm } from './useTripForm';

/** Offers the classification that the user's history suggests. Accepting it marks the trip reviewed. */
export function TripSuggestion({ trip, tripForm }: { trip: Trip; tripForm: TripForm }) {
  const actions = useReviewActions();
  const suggestion = useLogbookQuery(findSuggestion, trip);
  return (
    <>
      {suggestion && (
        <SuggestionRow
          suggestion={suggestion}
          onAccept={() => {
            if (tripForm.commitFields()) actions.accept([{ trip, suggestion }]);
          }}
        />
      )}
      <ReviewPrompts actions={actions} />
    </>
  );
}
