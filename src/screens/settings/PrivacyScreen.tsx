import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { IconCircle } from '../../components/IconCircle';
import { StackScreen } from '../../components/StackScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { InfoCard } from './InfoCard';

const TOPICS = [
  { name: 'phone', icon: 'phone-portrait' },
  { name: 'server', icon: 'cloud-done' },
  { name: 'maps', icon: 'map' },
  { name: 'accuracy', icon: 'speedometer' },
] as const;

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <HeroCard className="gap-2">
        <IconCircle name="shield-checkmark" size={44} color="onBrand" background="brand" />
        <AppText variant="figure" color="onHero" role="heading" className="mt-2">
          {t('settings.privacy.headline')}
        </AppText>
        <AppText color="onHeroMuted">{t('settings.privacy.intro')}</AppText>
      </HeroCard>
      {TOPICS.map(({ name, icon }) => (
        <InfoCard
          key={name}
          icon={icon}
          title={t(`settings.privacy.${name}Title`)}
          body={t(`settings.privacy.${name}Body`)}
        />
      ))}
      <Button
        variant="outline"
        label={t('settings.privacy.controlAction')}
        onPress={() => navigation.navigate('Data')}
      />
    </StackScreen>
  );
}
