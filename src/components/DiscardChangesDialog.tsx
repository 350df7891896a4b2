import { useTranslation } from 'react-i18next';
import type { LeaveGuard } from '../hooks/useLeaveGuard';
import { Dialog } from './Dialog';

/** The question that `useLeaveGuard` asks. */
export function DiscardChangesDialog({ guard }: { guard: Omit<LeaveGuard, 'leaveScreen'> }) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={guard.isAsking}
      destructive
      icon="create"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{ label: t('common.discard.confirm'), onPress: guard.confirmLeave }}
      cancelLabel={t('common.discard.cancel')}
      onClose={guard.cancelLeave}
    />
  );
}
