import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { PurchaseStatus } from '../../../account/subscriptionManager';
import { Notice } from '../../../components/Notice';

const TONES = {
  purchasing: 'info',
  restoring: 'info',
  activating: 'info',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  storeFailed: 'danger',
  storeTimedOut: 'warning',
  activationFailed: 'warning',
  receiptRejected: 'danger',
} as const;

export function PurchaseNotice({ status }: { status: Exclude<PurchaseStatus, 'idle'> }) {
  const { t } = useTranslation();
  const title = t(`subscription.status.${status}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return <Notice tone={TONES[status]} title={title} message={t(`subscription.status.${status}.body`)} />;
}
