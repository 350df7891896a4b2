import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Metric } from '../../components/Metric';
import { Notice } from '../../components/Notice';
import { TabScreen } from '../../components/TabScreen';
import { findDatevViolations } from '../../domain/datevAccounts';
import { isAccountingFormat, type ExportFormat } from '../../exports/exportOptions';
import { getExportSummary, type ExportSummary } from '../../exports/tripSelection';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { CompanyNotice } from './CompanyNotice';
import { ExportOptionList } from './ExportOptionList';
import { FileListSheet } from './FileListSheet';
import { FormatPicker } from './FormatPicker';
import { SelectionNotices } from './SelectionNotices';
import { useExportForm } from './useExportForm';
import { useExportRun } from './useExportRun';

const COUNT_KEYS = {
  logbook: 'overview.tripCount',
  csv: 'overview.tripCount',
  datev: 'exports.bookingCount',
  receipt: 'exports.businessTripCount',
} as const;

function IncludedTotals({ format, summary }: { format: ExportFormat; summary: ExportSummary }) {
  const { t } = useTranslation();
  const { formatCents, formatKm } = useFormat();
  const totals = summary.included;
  if (totals.tripCount === 0) {
    const noMatchKey = isAccountingFormat(format) ? 'exports.empty.business' : 'exports.empty.trips';
    const message = t(summary.excludedCounts.notFinalised ? 'exports.empty.notFinalised' : noMatchKey);
    return <Notice tone="neutral" title={t('exports.empty.title')} message={message} />;
  }
  return (
    <View accessible testID="export-summary" className="flex-row items-center gap-3 px-1">
      <AppText color="muted" className="flex-1">
        {`${t(COUNT_KEYS[format], { count: totals.tripCount })} · ${formatKm(totals.kmTenths)}`}
      </AppText>
      <Metric value={formatCents(totals.amountCents)} />
    </View>
  );
}

export function ExportsScreen() {
  const { t } = useTranslation();
  const form = useExportForm();
  const { options, company, updateOptions } = form;
  const summary = useLogbookQuery(getExportSummary, options);
  const { step, listedFiles, startExport, shareFile, closeFileList } = useExportRun();
  const isBlocked = options.format === 'datev' && company !== undefined && findDatevViolations(company).length > 0;

  return (
    <TabScreen title={t('common.tabs.Exports')}>
      <FormatPicker value={options.format} onChange={(format) => updateOptions({ format })} />
      <ExportOptionList {...form} />
      {company && <CompanyNotice company={company} format={options.format} />}
      <SelectionNotices options={options} updateOptions={updateOptions} summary={summary} />
      <IncludedTotals format={options.format} summary={summary} />
      <Button
        icon="share-outline"
        label={t(step ? `exports.steps.${step}` : 'exports.create')}
        loading={step !== null}
        disabled={isBlocked || summary.included.tripCount === 0}
        onPress={() => void startExport(options)}
      />
      <AppText variant="caption" color="muted" className="px-2 text-center">
        {t('exports.reviewAdvice')}
      </AppText>
      <FileListSheet files={listedFiles} onShare={(file) => void shareFile(file)} onClose={closeFileList} />
    </TabScreen>
  );
}
