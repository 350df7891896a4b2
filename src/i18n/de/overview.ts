import type { overview as english } from '../en/overview';

export const overview: typeof english = {
  period: {
    label: 'Zeitraum',
    kinds: { month: 'Monat', quarter: 'Quartal', year: 'Jahr', custom: 'Individuell' },
    previous: { month: 'Voriger Monat', quarter: 'Voriges Quartal', year: 'Voriges Jahr' },
    next: { month: 'Nächster Monat', quarter: 'Nächstes Quartal', year: 'Nächstes Jahr' },
    quarterName: '{{quarter}}. Quartal {{year}}',
    from: 'Von',
    to: 'Bis',
  },
  company: { label: 'Firma', all: 'Alle Firmen', archived: 'Archiviert' },
  expenses: 'Berechnete Kosten',
  disclaimer: 'Keine garantierte Erstattung',
  distance: 'Strecke',
  trips: 'Fahrten',
  tripCount_one: '{{count}} Fahrt',
  tripCount_other: '{{count, number}} Fahrten',
  show: 'Anzeigen',
  unclassified_one: '{{count}} Fahrt mit {{km}} ist noch nicht zugeordnet und zählt nicht mit.',
  unclassified_other: '{{count, number}} Fahrten mit {{km}} sind noch nicht zugeordnet und zählen nicht mit.',
  businessAsset:
    '{{name}} gehört seit {{date}} zum Betriebsvermögen. Gebucht werden die tatsächlichen Kosten, daher zählen die Fahrten als Kilometer, aber ohne Betrag.',
  byCategory: 'Kilometer nach Kategorie',
  byCompany: 'Nach Firma',
  byVehicle: 'Geschäftlicher Anteil',
  vehiclesOfAllCompanies: 'Für den Anteil eines Fahrzeugs zählen seine Fahrten für alle Firmen.',
  highBusinessShare: 'Über {{share}} im Jahr zählt ein Fahrzeug zum Betriebsvermögen. Frag deine Kanzlei.',
  byPartner: 'Nach Geschäftspartner',
  showMorePartners: 'Weitere Partner anzeigen',
  commute: {
    title: 'Entfernungspauschale',
    basis_one: '{{count}} Tag · {{distance}} einfache Strecke',
    basis_other: '{{count, number}} Tage · {{distance}} einfache Strecke',
    proposal:
      'Deine Arbeitswege ergeben {{distance}} für die einfache Strecke. Bestätige die Entfernung, um die gesetzliche Pauschale für deine Steuererklärung zu sehen.',
    allowance: 'Gesetzliche Pauschale',
    calculated: 'Nach deinem Satz',
    advice:
      'In die Steuererklärung gehört die gesetzliche Pauschale. Die berechneten Kosten oben enthalten stattdessen den Betrag nach deinem Satz.',
    confirm: '{{distance}} bestätigen',
    change: 'Entfernung ändern',
  },
  empty: {
    title: 'Keine Fahrten in diesem Zeitraum',
    message:
      'Wähle einen anderen Zeitraum oder eine andere Firma. Neue Fahrten erscheinen, sobald sie zugeordnet sind.',
    unclassifiedTitle: 'Noch nichts zugeordnet',
    unclassifiedMessage: 'Gib deinen Fahrten eine Kategorie, um Kilometer und Kosten zu sehen.',
  },
};
