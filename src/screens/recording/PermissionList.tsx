import { useState } from 'react';
import { Shimmer } from '../../components/Shimmer';
import { isPermissionGranted, listApplicablePermissions, type PermissionName } from '../../domain/permissions';
import { useRecordingStatus } from '../../hooks/useRecordingStatus';
import { PermissionCard } from './PermissionCard';

/** Explains the permissions in turn: the first missing one is open, unless the user has chosen another. */
export function PermissionList() {
  const states = useRecordingStatus(({ permissions }) => permissions);
  const [selection, setSelection] = useState<{ name: PermissionName; wasGranted: boolean }>();
  if (!states) return <Shimmer className="h-80 rounded-card" />;

  const names = listApplicablePermissions(states);
  const isSelectionCurrent = selection && selection.wasGranted === isPermissionGranted(states, selection.name);
  const currentName = isSelectionCurrent ? selection.name : names.find((name) => !isPermissionGranted(states, name));
  return names.map((name) => (
    <PermissionCard
      key={name}
      name={name}
      states={states}
      isCurrent={name === currentName}
      onSelect={() => setSelection({ name, wasGranted: isPermissionGranted(states, name) })}
    />
  ));
}
