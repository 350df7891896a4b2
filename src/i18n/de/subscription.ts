import type { subscription as english } from '../en/subscription';

export const subscription: typeof english = {
  title: 'Abo',
  freePlan: 'Gratis-Tarif',
  premiumPlan: 'Premium',
  free: 'Gratis',
  expired: 'Abgelaufen',
  goPremium: 'Premium holen',
  freeTripsLeft: 'Noch {{left}} von {{limit}} Gratisfahrten',
  limitWarning_zero: 'Deine Gratisfahrten sind aufgebraucht. Neue Fahrten werden nicht gespeichert.',
  limitWarning_one: 'Nach der nächsten Fahrt werden keine weiteren gespeichert.',
  limitWarning_other: 'Nach den nächsten {{count}} Fahrten werden keine weiteren gespeichert.',
  activeUntil: 'Unbegrenzte Fahrten bis {{date}}',
  headline: {
    free: 'Jede Fahrt, ohne\u00a0Limit',
    limitReached: 'Gratisfahrten aufgebraucht',
    expired: 'Premium ist abgelaufen',
    active: 'Premium ist aktiv',
  },
  limitReachedBody:
    'Neue Fahrten werden nicht gespeichert. Deine bisherigen kannst du weiter bearbeiten und exportieren.',
  expiredOn: 'Premium endete am {{date}}',
  benefits: {
    unlimitedTitle: 'Unbegrenzte Fahrten',
    unlimitedBody: 'Erkannt, von Hand gestartet oder nachgetragen',
    offlineTitle: 'Auch offline',
    offlineBody: 'Premium gilt auch ohne Verbindung',
    dataTitle: 'Deine Fahrten bleiben deine',
    dataBody: 'Bearbeiten und exportieren, auch nach der Kündigung',
  },
  choosePlan: 'Wähle dein Abo',
  product: { premium_monthly: 'Monatlich', premium_yearly: 'Jährlich' },
  billingPeriod: { premium_monthly: 'pro Monat', premium_yearly: 'pro Jahr' },
  subscribe: { premium_monthly: 'Für {{price}}/Monat abonnieren', premium_yearly: 'Für {{price}}/Jahr abonnieren' },
  terms: 'Verlängert sich automatisch. Du kannst jederzeit in den Abo-Einstellungen deines Handys kündigen.',
  manageHint: 'Ein Abo, das du am Handy abgeschlossen hast, änderst oder kündigst du in dessen Abo-Einstellungen.',
  restore: 'Kauf wiederherstellen',
  loadingProducts: 'Preise werden geladen',
  productsFailedTitle: 'Preise nicht geladen',
  productsFailedBody: 'Prüfe deine Verbindung und versuche es noch einmal.',
  unavailableTitle: 'Käufe sind nicht verfügbar',
  unavailableBody:
    'Premium lässt sich zurzeit nicht in der App kaufen. Deine Fahrten kannst du weiter bearbeiten und exportieren.',
  status: {
    purchasing: { title: 'Warten auf den Store', body: 'Bestätige dort den Kauf.' },
    restoring: { title: 'Dein Kauf wird gesucht', body: 'Das dauert einen Moment.' },
    activating: { title: 'Premium wird aktiviert', body: 'Der Store hat deinen Kauf bestätigt.' },
    cancelled: { title: 'Kauf abgebrochen', body: 'Es wurde nichts abgebucht.' },
    nothingToRestore: { title: 'Kein Kauf gefunden', body: 'Der Store kennt kein aktives Abo für dich.' },
    storeFailed: {
      title: 'Das hat nicht geklappt',
      body: 'Der Store meldet einen Fehler. Bitte versuche es noch einmal.',
    },
    storeTimedOut: {
      title: 'Der Store antwortet nicht',
      body: 'Bitte versuche es noch einmal. Geht der Kauf doch noch durch, wird Premium automatisch aktiviert.',
    },
    activationFailed: {
      title: 'Premium ist noch nicht aktiv',
      body: 'Dein Kauf ist gespeichert, ließ sich aber nicht aktivieren. Versuche es noch einmal; du zahlst nicht doppelt.',
    },
    receiptRejected: {
      title: 'Kauf nicht bestätigt',
      body: 'Der Store hat diesen Kauf nicht bestätigt. Falls etwas abgebucht wurde, versuche „Kauf wiederherstellen“.',
    },
  },
};
