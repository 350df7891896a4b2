import type { Services } from '../src/services/services';
import type { FakeBilling } from './fakes/fakeBilling';

/** On a phone only billing is a fake; in the browser preview every platform service is. */
export type DevServices = Services & { billing: FakeBilling };
