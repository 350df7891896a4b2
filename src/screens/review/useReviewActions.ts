import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast } from '../../components/toastStore';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbook } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { getFinalisePreview } from '../../logbook/trips/finaliseWarnings';
import {
  acceptSuggestions,
  canClassifyTrips,
  classifyTrips,
  finaliseTrips,
  markTripsReviewed,
  undoTripChanges,
  type BulkResult,
  type CategoryChoice,
} from '../../logbook/review/reviewCommands';
import { listSuggestedTrips, type SuggestedTrip } from '../../logbook/review/reviewQueue';

export type ReviewOutcome = 'reviewed' | 'finalised' | 'undone';

/** The sheet or dialog that `<ReviewPrompts>` shows. */
export type ReviewPrompt =
  | { type: 'business'; tripIds: string[] }
  | { type: 'suggestions'; suggestedTrips: SuggestedTrip[] }
  | { type: 'finalise'; tripIds: string[] }
  | { type: 'skipped'; outcome: ReviewOutcome; result: BulkResult };

export type ReviewActions = ReturnType<typeof useReviewActions>;

/** Runs the review commands and reports their results. `onTripsChanged` is called if a command changed a trip. */
export function useReviewActions(onTripsChanged?: () => void) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const showToast = useToast();
  const showError = useErrorToast();
  const [prompt, setPrompt] = useState<ReviewPrompt | null>(null);
  const { isBlocking, startBlocking } = useDoubleTapGuard();

  function openPrompt(newPrompt: ReviewPrompt): void {
    // The previous command's toast would cover the prompt's fields.
    hideToast();
    setPrompt(newPrompt);
  }

  function reportResult(outcome: ReviewOutcome, result: BulkResult): void {
    if (result.changes.length > 0) {
      startBlocking();
      onTripsChanged?.();
    }
    if (result.skippedTrips.length > 0) {
      openPrompt({ type: 'skipped', outcome, result });
      return;
    }
    setPrompt(null);
    showToast({
      message: t(`review.result.${outcome}`, { count: result.changes.length }),
      action:
        outcome === 'reviewed' ? { label: t('common.actions.undo'), onPress: () => undoResult(result) } : undefined,
    });
  }

  /** After a failure the prompt stays open, with what the user has entered. */
  function runCommand(outcome: ReviewOutcome, command: () => BulkResult): void {
    try {
      reportResult(outcome, command());
    } catch (error) {
      showError(error);
    }
  }

  function undoResult({ changes }: BulkResult): void {
    runCommand('undone', () => undoTripChanges(logbook, changes));
  }

  function applyChoice(tripIds: string[], choice: CategoryChoice): void {
    runCommand('reviewed', () => classifyTrips(logbook, tripIds, choice));
  }

  function finalise(tripIds: string[]): void {
    runCommand('finalised', () => finaliseTrips(logbook, tripIds));
  }

  return {
    prompt,
    /** For the buttons that classify a draft. After a command, those of the next draft may be under the finger. */
    buttonStyle: { pointerEvents: isBlocking ? 'none' : 'auto' } as const,
    closePrompt: () => setPrompt(null),
    undoResult,
    applyChoice,
    finalise,
    accept: (suggestedTrips: SuggestedTrip[]) =>
      runCommand('reviewed', () => acceptSuggestions(logbook, suggestedTrips)),
    markReviewed: (tripId: string) => runCommand('reviewed', () => markTripsReviewed(logbook, [tripId])),
    showSuggestions: () => openPrompt({ type: 'suggestions', suggestedTrips: listSuggestedTrips(logbook) }),
    chooseCategory(tripIds: string[], category: CategoryChoice['category']): void {
      if (category !== 'business') applyChoice(tripIds, { category });
      else if (canClassifyTrips(logbook, tripIds)) openPrompt({ type: 'business', tripIds });
      // What the user typed into the sheet would be lost, so the command reports at once why it skips each trip.
      else applyChoice(tripIds, { category, purpose: '', partnerName: '' });
    },
    requestFinalise(tripIds: string[]): void {
      // Without a reviewed trip there is nothing to confirm; the command then only reports why it skips each.
      if (getFinalisePreview(logbook, tripIds).reviewedCount === 0) finalise(tripIds);
      else openPrompt({ type: 'finalise', tripIds });
    },
  };
}
