import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  signIn: {
    tagline: 'Du fährst. Dein Fahrtenbuch schreibt sich selbst.',
    emailTitle: 'Anmelden oder starten',
    emailBody: 'Wir schicken dir einen Code. Ganz ohne Passwort.',
    expiredTitle: 'Bitte melde dich neu an',
    expiredBody:
      'Deine Sitzung ist abgelaufen. Deine Fahrten und Entwürfe bleiben auf diesem Handy, und die Aufzeichnung läuft weiter.',
    otherAccountHint:
      'Die Fahrten auf diesem Handy gehören zu {{email}}. Du siehst sie wieder, wenn du dich mit dieser Adresse anmeldest.',
    emailLabel: 'E-Mail-Adresse',
    emailPlaceholder: 'name@beispiel.de',
    sendCode: 'Code senden',
    codeTitle: 'Schau in dein Postfach',
    codeSentTo: 'Dein Code ging an',
    codeLabel: 'Anmeldecode',
    submit: 'Anmelden',
    changeEmail: 'E-Mail ändern',
    resend: 'Neuer Code',
    resendIn: 'Neuer Code in {{countdown}}',
    resent: 'Ein neuer Code ist unterwegs. Er gilt 10 Minuten.',
    privacyNote: 'GPS-Rohdaten bleiben auf dem Handy',
    error: {
      emailRequired: 'Gib deine E-Mail-Adresse ein.',
      invalidEmail: 'Gib eine E-Mail-Adresse wie name@beispiel.de ein.',
      incompleteCode: 'Gib alle sechs Ziffern ein.',
      wrongCode: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
      tooManyAttempts: 'Zu viele Versuche. Versuche es in {{duration}} noch einmal.',
      offline: 'Keine Verbindung. Prüfe dein Internet und versuche es noch einmal.',
      failed: 'Die Anmeldung klappt gerade nicht. Bitte versuche es noch einmal.',
    },
    minutes_one: '{{count}} Minute',
    minutes_other: '{{count}} Minuten',
    hours_one: '{{count}} Stunde',
    hours_other: '{{count}} Stunden',
  },
  restore: {
    title: 'Dein Fahrtenbuch wird geladen',
    body: 'Deine Fahrten, Fahrzeuge und Firmen kommen auf dieses Handy.',
    progressLabel: 'Ladefortschritt',
    progress: '{{receivedCount, number}} von {{totalCount, number}} Einträgen',
    deviceBody: 'Dieses Handy konnte die Daten nicht speichern. Prüfe den freien Speicher und versuche es noch einmal.',
    failedTitle: 'Dein Fahrtenbuch ist noch nicht geladen',
    offlineBody: 'Dieses Handy ist offline. Deine Daten sind sicher, und es geht weiter, sobald du wieder online bist.',
    failedBody: 'Der Server war nicht erreichbar. Deine Daten sind sicher, und es geht an derselben Stelle weiter.',
  },
};
