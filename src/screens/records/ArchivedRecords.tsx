import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';

interface ArchivedRecordsProps {
  records: { id: string; name: string }[];
  onOpen(id: string): void;
}

export function ArchivedRecords({ records, onOpen }: ArchivedRecordsProps) {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('records.archived')} />
      <ListGroup>
        {records.map(({ id, name }) => (
          <ListRow key={id} icon="archive-outline" title={name} onPress={() => onOpen(id)} />
        ))}
      </ListGroup>
    </>
  );
}
