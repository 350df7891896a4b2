import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinite' },
  { name: 'offline', icon: 'cloud-offline' },
  { name: 'data', icon: 'document-text' },
] as const;

export function PremiumBenefits() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`subscription.benefits.${name}Title`)}
          subtitle={t(`subscription.benefits.${name}Body`)}
        />
      ))}
    </ListGroup>
  );
}
