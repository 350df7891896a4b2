import type { tripDetail as english } from '../en/tripDetail';

export const tripDetail: typeof english = {};
