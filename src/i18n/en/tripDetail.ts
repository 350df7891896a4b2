export const tripDetail = {
  changeLog: {
    emptyValue: '(empty)',
    notApplied: 'Not applied: a change on another device took priority',
    fields: {
      creation: 'Added by hand',
      status: 'Status',
      category: 'Category',
      purpose: 'Purpose',
      partner: 'Business partner',
      vehicle: 'Vehicle',
      company: 'Company',
      notes: 'Notes',
      appendedNote: 'Note added',
      odoStart: 'Odometer start',
      odoEnd: 'Odometer end',
      startAddress: 'Start address',
      endAddress: 'End address',
      split: 'Trip split',
      merge: 'Trips merged',
    },
  },
};
