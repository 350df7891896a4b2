import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createSignedInDevice, type SignedInDevice } from '../../dev/createSignedInDevice';
import { addDemoRecords } from '../../dev/demo/addDemoRecords';
import { DEFAULT_START_TIME } from '../../dev/fakes/createNodeServices';
import { createFakePurchase } from '../../dev/fakes/fakeBilling';
import type { PreviewTestOptions } from '../../dev/preview/previewWindow';
import { API_URL } from '../../dev/scripts/environment';
import { waitForSignInCode } from '../../dev/signIn';
import type { Company, Vehicle } from '../../src/domain/records';
import { addCompany, addVehicle } from '../../test/fixtures';
import { checkScreen } from './checkScreen';

const PREMIUM_UNTIL = Date.parse('2028-01-11T11:00:00Z');
const LOAD_TIMEOUT_MS = 100_000;

/** The user's other phone, which runs in the test process. */
export type OtherDevice = SignedInDevice & { vehicle: Vehicle; company: Company };

/** The app in the browser, for one new user, at `DEFAULT_START_TIME`. */
export function createApp(page: Page) {
  const email = `lena.${randomUUID().slice(0, 8)}@example.com`;
  const createOtherDevice = () => createSignedInDevice(email, { apiUrl: API_URL, device: { name: 'iPhone 17' } });
  const getTab = (name: string) => page.getByRole('tab', { name });

  async function waitUntilLoaded(): Promise<void> {
    await page.waitForFunction(() => window.wegbuch, undefined, { timeout: LOAD_TIMEOUT_MS });
  }

  /** Opens a fresh installation, which shows Sign-in. */
  async function open(device?: PreviewTestOptions['device']): Promise<void> {
    const testOptions = { apiUrl: API_URL, clockOffsetMs: DEFAULT_START_TIME - Date.now(), device };
    await page.addInitScript((options) => {
      window.wegbuchTestOptions = options;
    }, testOptions);
    await page.goto('/', { timeout: LOAD_TIMEOUT_MS });
    await waitUntilLoaded();
  }

  /** Signs in without the screens, and skips the Permissions step. */
  async function signIn(): Promise<void> {
    await page.evaluate((address) => window.wegbuch.signIn(address), email);
  }

  async function grantPremium({ workspace }: SignedInDevice): Promise<void> {
    const { productId, receipt } = createFakePurchase('premium_yearly', PREMIUM_UNTIL);
    await workspace.api.redeemReceipt({ productId, receipt });
  }

  async function restoreFrom({ workspace }: SignedInDevice): Promise<void> {
    await Promise.all([workspace.syncEngine.syncNow(), open()]);
    await signIn();
    await expect(getTab('Trips')).toBeVisible({ timeout: LOAD_TIMEOUT_MS });
  }

  return {
    email,
    open,
    signIn,
    grantPremium,
    waitForSignInCode: () => waitForSignInCode(API_URL, email),

    /**
     * Opens Trips of an account with one vehicle and one company, and what `addRecords` stores on the other device.
     * After changing that device later, call its `workspace.syncEngine.syncNow()`.
     */
    async openWithRecords(addRecords?: (device: OtherDevice) => unknown): Promise<OtherDevice> {
      const device = await createOtherDevice();
      const otherDevice = { ...device, vehicle: addVehicle(device.logbook), company: addCompany(device.logbook) };
      await addRecords?.(otherDevice);
      await restoreFrom(otherDevice);
      return otherDevice;
    },

    /** Opens Trips of a Premium account with the demo year. This takes several seconds. */
    async openWithDemoRecords(): Promise<SignedInDevice> {
      const device = await createOtherDevice();
      await grantPremium(device);
      addDemoRecords(device.logbook, device.services.clock);
      await restoreFrom(device);
      return device;
    },

    /** Ends the app's process and starts it again; its databases survive. */
    async restart(): Promise<void> {
      await page.reload();
      await waitUntilLoaded();
    },

    setOnline: (isOnline: boolean) =>
      page.evaluate((value) => window.wegbuch.services.network.setOnline(value), isOnline),
    openTab: (name: 'Trips' | 'Overview' | 'Exports' | 'Settings') => getTab(name).click(),
    /** Presses the button whose accessible name contains `name`. */
    pressButton: (name: string | RegExp) => page.getByRole('button', { name }).click(),
    /** Screens below the top one stay in the document, so text is matched only where it is visible. */
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    getField: (name: string) => page.getByRole('textbox', { name, exact: true }),
    checkScreen: (screenName: string) => checkScreen(page, screenName),
  };
}

export type App = ReturnType<typeof createApp>;
