import { useTranslation } from 'react-i18next';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../components/EmptyState';
import { ScreenFrame } from '../components/ScreenFrame';

/** Shown after a render error, or if a database fails to open. It uses no runtime and changes no data. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon="construct"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{ label: t('common.actions.retry'), variant: 'gold', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </ScreenFrame>
  );
}
