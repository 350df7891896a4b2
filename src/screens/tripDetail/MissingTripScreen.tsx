import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import type { Draft } from '../../domain/tripForm';

/** Shown in place of a trip that has been deleted, split or merged. The text of `draft` can still be copied. */
export function MissingTripScreen({ draft = {} }: { draft?: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typedTexts = compact([draft.purpose, draft.partnerName, draft.startAddress, draft.endAddress, draft.notes]);
  return (
    <StackScreen title={t('tripDetail.title')}>
      <EmptyState
        icon="trail-sign-outline"
        title={t('tripDetail.missing.title')}
        message={t('tripDetail.missing.message')}
        action={{
          label: t('tripDetail.missing.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true }),
        }}
      />
      {typedTexts.length > 0 && (
        <Card className="gap-2">
          <AppText variant="label" color="muted">
            {t('tripDetail.missing.typedText')}
          </AppText>
          <AppText selectable>{typedTexts.join('\n')}</AppText>
        </Card>
      )}
    </StackScreen>
  );
}
