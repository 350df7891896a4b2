import { useTranslation } from 'react-i18next';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbook } from '../../hooks/useRuntime';
import { createPartner, updateRecord } from '../../logbook/records/recordCommands';
import { findPlainRecord } from '../../logbook/records/records';
import { createPartnerSchema } from '../../logbook/records/recordSchemas';
import type { StackScreenProps } from '../../navigation/routes';
import { RecordActions } from './RecordActions';
import { RecordField } from './RecordField';
import { RecordFormScreen } from './RecordFormScreen';
import { useRecordForm } from './useRecordForm';

export function PartnerFormScreen({ route }: StackScreenProps<'PartnerForm'>) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const partner = useLogbookQuery(findPlainRecord<'partners'>, 'partners', route.params.partnerId ?? '');
  const { form, inputs, guard } = useRecordForm({
    schema: createPartnerSchema(t, logbook, partner?.name),
    initialValues: { name: partner?.name ?? '', defaultPurpose: partner?.defaultPurpose ?? '' },
    saveFields: (fields, changedFields) =>
      partner ? updateRecord(logbook, 'partners', partner.id, changedFields) : createPartner(logbook, fields),
  });

  return (
    <RecordFormScreen
      title={t(partner ? 'records.partners.editTitle' : 'records.partners.newTitle')}
      guard={guard}
      onSave={form.handleSubmit}
    >
      <form.Field name="name">
        {(field) => (
          <RecordField
            type="partnerName"
            field={field}
            inputs={inputs}
            hint={partner && t('records.partners.renameHint')}
          />
        )}
      </form.Field>
      <form.Field name="defaultPurpose">
        {(field) => (
          <RecordField type="defaultPurpose" field={field} inputs={inputs} hint={t('records.partners.purposeHint')} />
        )}
      </form.Field>
      {partner && <RecordActions collection="partners" record={partner} />}
    </RecordFormScreen>
  );
}
