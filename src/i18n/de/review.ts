import type { review as english } from '../en/review';

export const review: typeof english = {
  reminder: {
    title: 'Fahrten sind morgen fällig',
    body: 'Zweck und Geschäftspartner solltest du innerhalb von 7 Tagen eintragen. Prüfe deine Fahrten jetzt.',
  },
};
