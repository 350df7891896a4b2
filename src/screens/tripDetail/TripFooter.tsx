import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { NARROW_WINDOW_WIDTH } from '../../constants/theme';
import type { Trip } from '../../domain/trip';
import type { TripActions } from './useTripActions';
import type { TripForm } from './useTripForm';

const SAVE_STATE_ICONS = {
  saved: { name: 'checkmark-circle', color: 'success' },
  incomplete: { name: 'ellipsis-horizontal-circle', color: 'warning' },
  failed: { name: 'alert-circle', color: 'danger' },
} as const;

function getSaveState({ failedSave, errors }: TripForm): keyof typeof SAVE_STATE_ICONS {
  if (failedSave) return 'failed';
  return isEmpty(errors) ? 'saved' : 'incomplete';
}

/** The save indicator and the next status change of a draft or reviewed trip. */
export function TripFooter({ trip, tripForm, actions }: { trip: Trip; tripForm: TripForm; actions: TripActions }) {
  const { t } = useTranslation();
  const saveState = getSaveState(tripForm);
  const saveText = t(`tripDetail.save.${saveState}`);
  const hasRoomForText = useWindowDimensions().width >= NARROW_WINDOW_WIDTH;
  const buttonProps =
    trip.status === 'draft'
      ? { label: t('tripDetail.actions.markReviewed'), onPress: actions.markReviewed }
      : ({ label: t('tripDetail.actions.finalise'), icon: 'lock-closed', onPress: actions.requestFinalise } as const);

  return (
    <View className="flex-row items-center gap-4">
      <View accessible role="status" aria-label={saveText} className="max-w-[40%] flex-row items-center gap-1.5 pl-1">
        <Icon size={18} {...SAVE_STATE_ICONS[saveState]} />
        {(hasRoomForText || saveState === 'failed') && (
          <AppText variant="caption" color={saveState === 'failed' ? 'danger' : 'muted'} className="shrink">
            {saveText}
          </AppText>
        )}
      </View>
      <Button className="flex-1" {...buttonProps} />
    </View>
  );
}
