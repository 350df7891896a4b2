import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import type { Period } from '../../domain/periods';
import { CompanySheet } from '../reports/CompanySheet';
import { PeriodKindPicker } from '../reports/PeriodKindPicker';
import { PeriodStepper } from '../reports/PeriodStepper';
import { usePeriodLabel } from '../reports/usePeriodLabel';
import type { ExportForm } from './useExportForm';

const LANGUAGES = ['de', 'en'] as const;

export function ExportOptionList({ options, company, companies, needsOneCompany, updateOptions }: ExportForm) {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  const [openSheet, setOpenSheet] = useState<'period' | 'company' | 'language' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isDatev = options.format === 'datev';
  const companyLabel = company && (isDatev ? `${company.name} · ${company.chart}` : company.name);
  const periodProps = { period: options.range, onChange: (range: Period) => updateOptions({ range }) };
  const languageTitle = t(options.format === 'csv' ? 'exports.spreadsheetLanguage' : 'exports.language');
  const languageOptions = LANGUAGES.map((language) => ({
    value: language,
    label: t(`exports.languages.${language}`),
    description: options.format === 'csv' ? t(`exports.csvDialects.${language}`) : undefined,
  }));

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('overview.period.label')}
          value={getPeriodLabel(options.range)}
          onPress={() => setOpenSheet('period')}
        />
        <ListRow
          title={t('overview.company.label')}
          value={companyLabel ?? t('overview.company.all')}
          onPress={() => setOpenSheet('company')}
        />
        {!isDatev && (
          <ListRow
            title={languageTitle}
            value={t(`exports.languages.${options.language}`)}
            onPress={() => setOpenSheet('language')}
          />
        )}
        {isDatev ? (
          <ListRow
            title={t('exports.finalisedOnly')}
            value={t('exports.always')}
            accessory={<Icon name="lock-closed" size={16} color="muted" />}
          />
        ) : (
          <SwitchRow
            title={t('exports.finalisedOnly')}
            value={options.finalisedOnly}
            onChange={(finalisedOnly) => updateOptions({ finalisedOnly })}
          />
        )}
        {options.format === 'logbook' && (
          <SwitchRow
            title={t('exports.showPrivateDetails')}
            value={options.showsPrivateDetails}
            onChange={(showsPrivateDetails) => updateOptions({ showsPrivateDetails })}
          />
        )}
      </ListGroup>

      <Sheet
        visible={openSheet === 'period'}
        title={t('overview.period.label')}
        onClose={closeSheet}
        footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
      >
        <PeriodKindPicker {...periodProps} />
        {options.range.kind !== 'custom' && (
          <HeroCard>
            <PeriodStepper {...periodProps} />
          </HeroCard>
        )}
      </Sheet>
      <CompanySheet
        visible={openSheet === 'company'}
        companies={companies}
        allowsAll={!needsOneCompany}
        value={options.companyId}
        onChange={(companyId) => updateOptions({ companyId })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'language'}
        title={languageTitle}
        options={languageOptions}
        value={options.language}
        onChange={(language) => updateOptions({ language })}
        onClose={closeSheet}
      />
    </>
  );
}
