export const odometer = {};
