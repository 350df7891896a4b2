import type { trips as english } from '../en/trips';

export const trips: typeof english = {
  premium: 'Premium · unbegrenzte Fahrten',
  menu: 'Weitere Aktionen',
  addTrip: 'Fahrt nachtragen',
  empty: 'Noch keine Fahrten – fahr los, dann erscheinen sie hier',
  noMatch: {
    title: 'Keine passenden Fahrten',
    message: 'Versuche andere Wörter oder entferne einen Filter.',
    action: 'Alle Fahrten zeigen',
  },
  offline: 'Du bist offline. Fahrten bleiben auf dem Handy und werden später synchronisiert.',
  syncFailed: 'Die Synchronisierung ist fehlgeschlagen. Deine Fahrten sind auf dem Handy gespeichert.',
  filter: {
    status: 'Status',
    vehicle: 'Fahrzeug',
    company: 'Firma',
    allStatuses: 'Jeder Status',
    allVehicles: 'Alle Fahrzeuge',
    allCompanies: 'Alle Firmen',
    archived: 'Archiviert',
    removePreset: 'Filter entfernen: {{description}}',
    from: 'Ab {{date}}',
    to: 'Bis {{date}}',
  },
  search: {
    label: 'Fahrten durchsuchen',
    placeholder: 'Adresse, Partner, Zweck',
    close: 'Suche schließen',
  },
  row: {
    route: 'von {{start}} nach {{end}}',
    noAddress: 'Keine Adresse',
    manual: 'Manuell',
    overlap: 'Überschneidung',
    syncError: 'Sync-Fehler',
    syncPending: 'Noch nicht synchronisiert',
    uncommitted: 'Weiter bearbeiten',
  },
  selection: {
    start: 'Fahrten auswählen',
    none: 'Fahrten antippen',
    count: '{{count, number}} ausgewählt',
    selectAll: 'Alle',
    end: 'Auswahl beenden',
  },
};
