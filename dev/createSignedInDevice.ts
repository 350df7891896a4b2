import { getRuntime } from '../src/runtime/runtime';
import { createNodeServices } from './fakes/createNodeServices';
import { signIn } from './signIn';

/** Creates a device in this Node process that is signed in to the dev server at `options.apiUrl`. */
export async function createSignedInDevice(email: string, options: Parameters<typeof createNodeServices>[0]) {
  const services = await createNodeServices(options);
  const runtime = getRuntime(services);
  await signIn(runtime, email);
  const workspace = runtime.getWorkspace();
  if (!workspace) throw new Error(`No workspace after signing in as ${email}`);
  return { services, runtime, workspace, logbook: workspace.logbook };
}

export type SignedInDevice = Awaited<ReturnType<typeof createSignedInDevice>>;
