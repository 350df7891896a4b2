import { BusinessSheet } from './BusinessSheet';
import { FinaliseTripsDialog } from './FinaliseTripsDialog';
import { SkippedTripsDialog } from './SkippedTripsDialog';
import { SuggestionsSheet } from './SuggestionsSheet';
import type { ReviewActions } from './useReviewActions';

/** Shows the sheet or dialog that one of `actions` has opened. */
export function ReviewPrompts({ actions }: { actions: ReviewActions }) {
  const { prompt, closePrompt } = actions;
  switch (prompt?.type) {
    case undefined:
      return null;
    case 'business':
      return (
        <BusinessSheet
          tripIds={prompt.tripIds}
          onSubmit={(choice) => actions.applyChoice(prompt.tripIds, choice)}
          onClose={closePrompt}
        />
      );
    case 'suggestions':
      return (
        <SuggestionsSheet suggestedTrips={prompt.suggestedTrips} onAccept={actions.accept} onClose={closePrompt} />
      );
    case 'finalise':
      return (
        <FinaliseTripsDialog
          tripIds={prompt.tripIds}
          onConfirm={() => actions.finalise(prompt.tripIds)}
          onClose={closePrompt}
        />
      );
    case 'skipped':
      return (
        <SkippedTripsDialog
          outcome={prompt.outcome}
          result={prompt.result}
          onUndo={() => actions.undoResult(prompt.result)}
          onClose={closePrompt}
        />
      );
  }
}
