import { useTranslation } from 'react-i18next';
import type { IconName } from '../constants/icons';
import type { TripStatus } from '../domain/trip';
import { Badge, type BadgeTone } from './Badge';

const APPEARANCES: Record<TripStatus, { icon: IconName; tone: BadgeTone }> = {
  recording: { icon: 'radio-button-on', tone: 'danger' },
  draft: { icon: 'create-outline', tone: 'neutral' },
  reviewed: { icon: 'checkmark', tone: 'neutral' },
  finalised: { icon: 'lock-closed', tone: 'success' },
};

export function StatusBadge({ status }: { status: TripStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...APPEARANCES[status]} />;
}
