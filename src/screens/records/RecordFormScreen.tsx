import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { StackScreen } from '../../components/StackScreen';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';

interface RecordFormScreenProps {
  title: string;
  guard: LeaveGuard;
  onSave(): void;
  children: ReactNode;
}

export function RecordFormScreen({ title, guard, onSave, children }: RecordFormScreenProps) {
  const { t } = useTranslation();
  return (
    <>
      <StackScreen title={title} footer={<Button label={t('common.actions.save')} onPress={onSave} />}>
        {children}
      </StackScreen>
      <DiscardChangesDialog guard={guard} />
    </>
  );
}
