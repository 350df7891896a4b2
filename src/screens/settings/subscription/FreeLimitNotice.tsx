import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { FREE_TRIP_WARNING_COUNT } from '../../../domain/entitlement';
import { useLogbookQuery } from '../../../hooks/useLogbookQuery';
import { getEntitlement } from '../../../logbook/entitlement';

/** Warns of the free limit inside the app, since the user may have refused or missed the notifications. */
export function FreeLimitNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium, freeTripsLeft, canAddTrip } = useLogbookQuery(getEntitlement);
  if (isPremium || freeTripsLeft > FREE_TRIP_WARNING_COUNT) return null;
  return (
    <Notice
      tone={canAddTrip ? 'warning' : 'danger'}
      message={t('subscription.limitWarning', { count: freeTripsLeft })}
      action={{ label: t('subscription.goPremium'), onPress: () => navigation.navigate('Subscription') }}
    />
  );
}
