import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shareAccountExport } from '../../../account/accountExport';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useLogbookQuery } from '../../../hooks/useLogbookQuery';
import { useRuntime, useWorkspace } from '../../../hooks/useRuntime';
import { countUnsentChanges } from '../../../logbook/outbox';
import { InfoCard } from '../InfoCard';

export function AccountExportCard({ title, body }: { title: string; body: string }) {
  const { t } = useTranslation();
  const { account, services } = useRuntime();
  const workspace = useWorkspace();
  const unsentCount = useLogbookQuery(countUnsentChanges);
  const [status, setStatus] = useState<'idle' | 'exporting' | 'exportOffline' | 'exportFailed'>('idle');

  async function exportAccount() {
    setStatus('exporting');
    try {
      await shareAccountExport(account, services.files, workspace);
      setStatus('idle');
    } catch {
      services.haptics.playFeedback('error');
      setStatus(services.network.isOnline() ? 'exportFailed' : 'exportOffline');
    }
  }

  return (
    <InfoCard icon="archive" title={title} body={body}>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('settings.data.unsentTitle', { count: unsentCount })}
          message={t('settings.data.unsentBody')}
        />
      )}
      {(status === 'exportOffline' || status === 'exportFailed') && (
        <Notice tone="danger" message={t(`settings.data.${status}`)} />
      )}
      <Button
        icon="share-outline"
        label={t('settings.data.exportAction')}
        loading={status === 'exporting'}
        onPress={exportAccount}
      />
    </InfoCard>
  );
}
