import { AppText } from '../../components/AppText';
import type { ChangeLogEntry } from '../../domain/changeLog';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';

/** When and on which device a change log entry was written. */
export function EntryOrigin({ entry: { at, deviceName } }: { entry: ChangeLogEntry }) {
  const { clock } = useServices();
  const { formatDateTime } = useFormat();
  return (
    <AppText variant="caption" color="muted">
      {[formatDateTime(at, clock.getUtcOffsetMinutes(at)), deviceName].filter(Boolean).join(' · ')}
    </AppText>
  );
}
