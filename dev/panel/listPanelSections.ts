import { getRuntime } from '../../src/runtime/runtime';
import { DEMO_EMAIL } from '../demo/demoEmail';
import type { DevServices } from '../devServices';
import { DRIVES } from '../drives/drives';
import { replayDrive } from '../drives/replayDrive';
import type { FakeServices } from '../fakes/createFakeServices';
import { BILLING_OUTCOMES } from '../fakes/fakeBilling';
import { signIn } from '../signIn';
import type { PanelSectionProps } from './PanelSection';

const DRIVE_LABELS = { town: 'Town, 3 km', client: 'To a client', tooShort: 'Too short, 0.3 km' };

function createSignInSection(services: DevServices): PanelSectionProps {
  const runtime = getRuntime(services);
  return {
    title: 'Sign in',
    note: 'For an address of your own, the terminal prints the code.',
    actions: [
      { label: 'Demo account', run: () => signIn(runtime, DEMO_EMAIL) },
      { label: 'Empty account', run: () => signIn(runtime, `new.${services.createId().slice(0, 6)}@wegbuch.example`) },
    ],
  };
}

function createDriveSection(services: DevServices): PanelSectionProps {
  return {
    title: 'Replay a drive',
    actions: (Object.keys(DRIVES) as (keyof typeof DRIVES)[]).map((name) => ({
      label: DRIVE_LABELS[name],
      run: () => replayDrive(services, getRuntime(services), DRIVES[name]),
    })),
  };
}

function createBillingSection({ billing }: DevServices): PanelSectionProps {
  return {
    title: 'A purchase',
    actions: BILLING_OUTCOMES.map((outcome) => ({
      label: outcome,
      isSelected: billing.outcome === outcome,
      run: () => (billing.outcome = outcome),
    })),
  };
}

/** On a phone, the system's own settings and notification tray do these jobs. */
function listPreviewSections(services: FakeServices): PanelSectionProps[] {
  const { network, permissions, notifications } = services;
  const permissionActions = (['preciseLocation', 'backgroundLocation', 'notifications'] as const).map((name) => {
    const isGranted = permissions.states[name] === 'granted';
    async function togglePermission(): Promise<void> {
      permissions.setStates({ [name]: isGranted ? 'denied' : 'granted' });
      await getRuntime(services).getWorkspace()?.recorder.refresh();
    }
    return { label: name, isSelected: isGranted, run: togglePermission };
  });
  return [
    {
      title: 'Network',
      actions: [true, false].map((isOnline) => ({
        label: isOnline ? 'Online' : 'Offline',
        isSelected: network.isOnline() === isOnline,
        run: () => network.setOnline(isOnline),
      })),
    },
    { title: 'Granted permissions', actions: permissionActions },
    {
      title: 'Notification tray',
      note: notifications.shown.size === 0 ? 'Empty' : undefined,
      actions: [...notifications.shown.values()].map(({ id, title, body }) => ({
        label: `${title}: ${body}`,
        run: () => notifications.tap(id),
      })),
    },
  ];
}

export function listPanelSections(services: DevServices): PanelSectionProps[] {
  const { user, isExpired } = getRuntime(services).sessionStore.getState();
  return [
    user && !isExpired ? createDriveSection(services) : createSignInSection(services),
    createBillingSection(services),
    ...('setOnline' in services.network ? listPreviewSections(services as FakeServices) : []),
  ];
}
