import { createContext, useContext } from 'react';
import type { Logbook } from '../logbook/logbook';
import type { Runtime } from '../runtime/runtime';
import type { Workspace } from '../runtime/workspace';
import type { Services } from '../services/services';

export const RuntimeContext = createContext<Runtime | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a signed-in user');
  return workspace;
}

export function useLogbook(): Logbook {
  return useWorkspace().logbook;
}
