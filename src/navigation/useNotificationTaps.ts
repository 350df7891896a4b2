import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useRuntime';

/** Opens the target of a tapped notification. A tap that launched the app waits until `isEnabled` is true. */
export function useNotificationTaps(isEnabled: boolean): void {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    if (!isEnabled) return undefined;
    return notifications.subscribeToTaps((target) => {
      if (target.type === 'trip') navigation.navigate('TripDetail', { tripId: target.tripId });
      else if (target.type === 'reviewQueue') navigation.navigate('ReviewQueue');
      else if (target.type === 'subscription') navigation.navigate('Subscription');
      else if (target.type === 'permissions') navigation.navigate('Permissions');
      else navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });
    });
  }, [isEnabled, navigation, notifications]);
}
