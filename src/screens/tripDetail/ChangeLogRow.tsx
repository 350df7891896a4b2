import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import type { IconName } from '../../constants/icons';
import type { ChangeLogEntry, ChangeLogField } from '../../domain/changeLog';
import { formatChangeLogEntry } from '../../i18n/formatChangeLogEntry';
import { EntryOrigin } from './EntryOrigin';

const FIELD_ICONS: Record<ChangeLogField, IconName> = {
  status: 'flag',
  category: 'pricetag',
  purpose: 'create',
  partner: 'person',
  vehicle: 'car',
  company: 'business',
  notes: 'document-text',
  appendedNote: 'document-text',
  odoStart: 'speedometer',
  odoEnd: 'speedometer',
  startAddress: 'location',
  endAddress: 'location',
  split: 'cut',
  merge: 'git-merge',
};

interface ChangeLogRowProps {
  entry: ChangeLogEntry;
  /** True for an entry of a trip that this one was split or merged from. */
  isFromSourceTrip: boolean;
  isLast: boolean;
}

function getMarkerAppearance({ field, newValue, applied }: ChangeLogEntry) {
  if (!applied) return { name: 'alert', color: 'warning', background: 'warningTint' } as const;
  if (field !== 'status') return { name: FIELD_ICONS[field], color: 'text', background: 'border' } as const;
  const name = newValue === 'finalised' ? 'lock-closed' : FIELD_ICONS.status;
  return { name, color: 'onSelected', background: 'selected' } as const;
}

export function ChangeLogRow({ entry, isFromSourceTrip, isLast }: ChangeLogRowProps) {
  const { t, i18n } = useTranslation();
  const { label, oldValue, newValue, notAppliedText } = formatChangeLogEntry(i18n, entry);
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconCircle {...getMarkerAppearance(entry)} />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <Card accessible className="mb-3 flex-1 gap-1.5">
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        <AppText>
          {oldValue !== null && <AppText color="muted">{`${oldValue} → `}</AppText>}
          <AppText variant="bodyStrong">{newValue}</AppText>
        </AppText>
        {notAppliedText ? (
          <AppText variant="captionStrong" color="warning">
            {notAppliedText}
          </AppText>
        ) : null}
        <EntryOrigin entry={entry} />
        {isFromSourceTrip && <Badge label={t('tripDetail.changeLog.sourceTrip')} className="self-start" />}
      </Card>
    </View>
  );
}
