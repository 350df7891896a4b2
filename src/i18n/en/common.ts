export const common = {
  category: { unclassified: 'Unclassified', business: 'Business', commute: 'Commute', private: 'Private' },
  status: { recording: 'Recording', draft: 'Draft', reviewed: 'Reviewed', finalised: 'Finalised' },
};
