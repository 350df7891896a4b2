import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import type { Suggestion } from '../../logbook/review/suggestions';

/** Together the two lines name every value that accepting `suggestion` sets. */
export function formatSuggestion(t: TFunction, suggestion: Suggestion): { summary: string; details: string } {
  const { category, purpose, partnerName, newCompanyName } = suggestion;
  const companyText = newCompanyName && t('review.suggestion.company', { name: newCompanyName });
  return {
    summary: compact([t(`common.category.${category}`), purpose]).join(' · '),
    details: compact([partnerName, companyText]).join(' · '),
  };
}
