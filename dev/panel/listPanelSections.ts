import { STOP_DURATION_MS } from '../../src/domain/detection/thresholds';
import { getRuntime } from '../../src/runtime/runtime';
import { DEMO_EMAIL } from '../demo/demoEmail';
import type { DevServices } from '../devServices';
import { DRIVES, getDriveDurationMs, type Drive } from '../drives/drives';
import { replayDrive } from '../drives/replayDrive';
import { BILLING_OUTCOMES } from '../fakes/fakeBilling';
import type { PreviewServices } from '../preview/createPreviewServices';
import { signIn } from '../signIn';
import type { PanelSectionProps } from './PanelSection';

const DRIVE_LABELS = { town: 'Town, 3 km', client: 'To a client', tooShort: 'Too short, 0.3 km' };

function isPreview(services: DevServices): services is PreviewServices {
  return 'offsetMs' in services.clock;
}

/** The preview's clock skips the duration of the drive, so that consecutive replays do not overlap. */
async function replayNextDrive(services: DevServices, drive: Drive): Promise<void> {
  if (isPreview(services)) services.clock.offsetMs += getDriveDurationMs(drive) + STOP_DURATION_MS;
  await replayDrive(services, getRuntime(services), drive);
}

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
      run: () => replayNextDrive(services, DRIVES[name]),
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
function listPreviewSections(services: PreviewServices): PanelSectionProps[] {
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
    ...(isPreview(services) ? listPreviewSections(services) : []),
  ];
}
