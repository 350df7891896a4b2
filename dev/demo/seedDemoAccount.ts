import { addYears } from 'date-fns';
import { createSignedInDevice } from '../createSignedInDevice';
import { createFakePurchase } from '../fakes/fakeBilling';
import { addDemoRecords } from './addDemoRecords';
import { DEMO_EMAIL } from './demoEmail';

/** Gives the demo account Premium and a year of trips, unless it has trips already. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const { services, workspace } = await createSignedInDevice(DEMO_EMAIL, { apiUrl, startTime: Date.now() });
  const { freeTripsUsed } = await workspace.api.getAccount();
  if (freeTripsUsed > 0) return;

  const { productId, receipt } = createFakePurchase('premium_yearly', addYears(Date.now(), 1).getTime());
  await workspace.api.redeemReceipt({ productId, receipt });
  addDemoRecords(workspace.logbook, services.clock);
  await workspace.syncEngine.syncNow();
}
