import type { tripDetail as english } from '../en/tripDetail';

export const tripDetail: typeof english = {
  changeLog: {
    emptyValue: '(leer)',
    notApplied: 'Nicht übernommen: Eine Änderung auf einem anderen Gerät hatte Vorrang',
    fields: {
      creation: 'Von Hand eingetragen',
      status: 'Status',
      category: 'Kategorie',
      purpose: 'Zweck',
      partner: 'Geschäftspartner',
      vehicle: 'Fahrzeug',
      company: 'Firma',
      notes: 'Notizen',
      appendedNote: 'Notiz ergänzt',
      odoStart: 'Kilometerstand Beginn',
      odoEnd: 'Kilometerstand Ende',
      startAddress: 'Startadresse',
      endAddress: 'Zieladresse',
      split: 'Fahrt geteilt',
      merge: 'Fahrten verbunden',
    },
  },
};
