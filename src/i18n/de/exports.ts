import type { exportsTexts as english } from '../en/exports';
import { exportDocuments } from './exportDocuments';

export const exportsTexts: typeof english = {
  ...exportDocuments,
  format: 'Format',
  formats: {
    logbook: { title: 'Fahrtenbuch', description: 'PDF zum Lesen' },
    csv: { title: 'CSV', description: 'Für Tabellen' },
    datev: { title: 'DATEV', description: 'Für die Kanzlei' },
    receipt: { title: 'Eigenbeleg', description: 'PDF zum Buchen' },
  },
  language: 'Sprache',
  spreadsheetLanguage: 'Excel-Sprache',
  languages: { de: 'Deutsch', en: 'Englisch' },
  csvDialects: { de: 'Semikolons und Dezimalkomma: 23,8', en: 'Kommas und Dezimalpunkt: 23.8' },
  finalisedOnly: 'Nur abgeschlossene',
  always: 'Immer',
  showPrivateDetails: 'Private Adressen',
  bookingCount_one: '{{count}} Buchung',
  bookingCount_other: '{{count, number}} Buchungen',
  businessTripCount_one: '{{count}} Geschäftsfahrt',
  businessTripCount_other: '{{count, number}} Geschäftsfahrten',
  leftOut: {
    notFinalised_one: '{{count}} Fahrt ist nicht abgeschlossen und fehlt im Export.',
    notFinalised_other: '{{count, number}} Fahrten sind nicht abgeschlossen und fehlen im Export.',
    businessNotFinalised_one: '{{count}} Geschäftsfahrt ist nicht abgeschlossen und fehlt im Export.',
    businessNotFinalised_other: '{{count, number}} Geschäftsfahrten sind nicht abgeschlossen und fehlen im Export.',
    unclassified_one: '{{count}} Fahrt ist nicht zugeordnet und fehlt im Export.',
    unclassified_other: '{{count, number}} Fahrten sind nicht zugeordnet und fehlen im Export.',
    businessAsset_one:
      '{{count}} Fahrt entfällt, weil ihr Fahrzeug zum Betriebsvermögen gehört. Eine Pauschale würde die Kosten doppelt absetzen.',
    businessAsset_other:
      '{{count, number}} Fahrten entfallen, weil ihr Fahrzeug zum Betriebsvermögen gehört. Eine Pauschale würde die Kosten doppelt absetzen.',
    zeroAmount_one: '{{count}} Fahrt entfällt, weil ihr Betrag null ist.',
    zeroAmount_other: '{{count, number}} Fahrten entfallen, weil ihr Betrag null ist.',
    alreadyExported_one: '{{count}} Fahrt aus einem früheren DATEV-Export wird ausgelassen.',
    alreadyExported_other: '{{count, number}} Fahrten aus früheren DATEV-Exporten werden ausgelassen.',
  },
  repeated_one:
    '{{count}} Fahrt war schon in einem DATEV-Export von diesem Handy. Ein zweiter Import bucht sie doppelt.',
  repeated_other:
    '{{count, number}} Fahrten waren schon in einem DATEV-Export von diesem Handy. Ein zweiter Import bucht sie doppelt.',
  leaveOut: 'Auslassen',
  include: 'Aufnehmen',
  blocked: {
    title: 'DATEV-Export nicht möglich',
    fields: {
      expenseAccount: 'Aufwandskonto',
      contraAccount: 'Gegenkonto',
      consultantNo: 'Beraternummer',
      clientNo: 'Mandantennummer',
    },
    missing: '{{fieldName}} fehlt.',
    invalid: '{{fieldName}} ist ungültig.',
    lengthMismatch: '{{fieldName}} braucht so viele Stellen wie das Aufwandskonto oder eine mehr.',
    sameAsExpenseAccount: '{{fieldName}} muss sich vom Aufwandskonto unterscheiden.',
  },
  missingAddress: 'Auf einen Beleg gehört deine Anschrift. Für diese Firma fehlt sie noch.',
  editCompany: 'Firma bearbeiten',
  empty: {
    title: 'Nichts zu exportieren',
    trips: 'Keine Fahrt passt zu dieser Auswahl. Wähle einen anderen Zeitraum oder eine andere Firma.',
    notFinalised: 'Schließe zuerst deine Fahrten ab oder wähle einen anderen Zeitraum.',
    business: 'Keine Geschäftsfahrt passt zu dieser Auswahl. Wähle einen anderen Zeitraum oder eine andere Firma.',
  },
  create: 'Erstellen und teilen',
  steps: { creating: 'Datei wird erstellt …', sharing: 'Teilen wird geöffnet …' },
  reviewAdvice: 'Prüfe das Dokument, bevor du es weitergibst. Wegbuch verbindet sich mit keiner Buchhaltung.',
  errors: {
    creating:
      'Die Datei konnte nicht erstellt werden. Prüfe den freien Speicher deines Handys und versuche es noch einmal.',
    sharing: 'Das Teilen ließ sich nicht öffnen. Bitte versuche es noch einmal.',
  },
  files: {
    title: '{{fileCount}} DATEV-Dateien',
    explanation: 'DATEV verlangt eine Datei je Wirtschafts- und Kalenderjahr. Deine Kanzlei braucht sie alle.',
    share: 'Datei {{fileNumber}} von {{fileCount}} teilen',
    opened: 'Zum Teilen geöffnet',
  },
};
