import type { odometer as english } from '../en/odometer';

export const odometer: typeof english = {};
