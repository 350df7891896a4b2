export const review = {
  reminder: {
    title: 'Trips are due tomorrow',
    body: 'Purpose and business partner should be added within 7 days. Review your trips now.',
  },
};
