import axios from 'axios';
import type { Runtime } from '../src/runtime/runtime';

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 300;

/** Returns the newest code that a dev server has "mailed" to `email`, or undefined if there is none yet. */
async function findSignInCode(apiUrl: string, email: string): Promise<string | undefined> {
  const { data } = await axios.get<{ code?: string }>(`${apiUrl}/dev/sign-in-code`, {
    params: { email },
    validateStatus: (status) => status === 200 || status === 404,
  });
  return /^\d{6}$/.exec(data.code ?? '')?.[0];
}

export async function waitForSignInCode(apiUrl: string, email: string): Promise<string> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const code = await findSignInCode(apiUrl, email);
    if (code) return code;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in code for ${email} after ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`);
}

/** Signs in through the real flow, reading the code from the dev server. */
export async function signIn({ account, services }: Runtime, email: string): Promise<void> {
  await account.requestSignInCode(email);
  await account.verifySignInCode(email, await waitForSignInCode(services.apiUrl, email));
}
