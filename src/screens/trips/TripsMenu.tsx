import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

interface TripsMenuProps {
  onAddTrip(): void;
  onStartSelection(): void;
}

export function TripsMenu({ onAddTrip, onStartSelection }: TripsMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => void) {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <View className="-mr-3">
        <IconButton
          small
          variant="plain"
          icon="ellipsis-vertical"
          label={t('trips.menu')}
          onPress={() => setIsOpen(true)}
        />
      </View>
      <Sheet visible={isOpen} title={t('trips.menu')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow icon="add" title={t('trips.addTrip')} onPress={() => runAction(onAddTrip)} />
          <ListRow
            icon="checkmark-done"
            title={t('trips.selection.start')}
            onPress={() => runAction(onStartSelection)}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
