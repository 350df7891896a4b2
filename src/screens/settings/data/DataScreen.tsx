import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StackScreen } from '../../../components/StackScreen';
import type { StackScreenProps } from '../../../navigation/routes';
import { AccountExportCard } from './AccountExportCard';

export function DataScreen({ navigation }: StackScreenProps<'Data'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.data.title')}>
      <AccountExportCard title={t('settings.data.exportTitle')} body={t('settings.data.exportBody')} />
      <ListGroup>
        <ListRow
          destructive
          icon="trash"
          title={t('settings.deleteAccount.title')}
          subtitle={t('settings.data.deleteBody')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </StackScreen>
  );
}
