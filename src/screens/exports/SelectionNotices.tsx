import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { isAccountingFormat } from '../../exports/exportOptions';
import type { ExportSummary } from '../../exports/tripSelection';
import { useShowTrips } from '../reports/useShowTrips';
import type { ExportForm } from './useExportForm';

type SelectionNoticesProps = Pick<ExportForm, 'options' | 'updateOptions'> & { summary: ExportSummary };

/** Says which trips of the period and company the export leaves out or repeats, and why. */
export function SelectionNotices({ options, updateOptions, summary }: SelectionNoticesProps) {
  const { t } = useTranslation();
  const showTrips = useShowTrips(options.range, options.companyId);
  const { notFinalised, unclassified, businessAsset, zeroAmount, alreadyExported } = summary.excludedCounts;
  const category = isAccountingFormat(options.format) ? 'business' : undefined;

  return (
    <>
      {notFinalised !== undefined && (
        <Notice
          tone="warning"
          message={t(`exports.leftOut.${category ? 'businessNotFinalised' : 'notFinalised'}`, { count: notFinalised })}
          action={{
            label: t('overview.show'),
            onPress: () => showTrips({ statuses: ['draft', 'reviewed'], category }),
          }}
        />
      )}
      {unclassified !== undefined && (
        <Notice
          tone="warning"
          message={t('exports.leftOut.unclassified', { count: unclassified })}
          action={{ label: t('overview.show'), onPress: () => showTrips({ category: 'unclassified' }) }}
        />
      )}
      {businessAsset !== undefined && <Notice message={t('exports.leftOut.businessAsset', { count: businessAsset })} />}
      {zeroAmount !== undefined && <Notice message={t('exports.leftOut.zeroAmount', { count: zeroAmount })} />}
      {summary.repeatedTripCount > 0 && (
        <Notice
          tone="warning"
          message={t('exports.repeated', { count: summary.repeatedTripCount })}
          action={{ label: t('exports.leaveOut'), onPress: () => updateOptions({ skipsExportedTrips: true }) }}
        />
      )}
      {alreadyExported !== undefined && (
        <Notice
          message={t('exports.leftOut.alreadyExported', { count: alreadyExported })}
          action={{ label: t('exports.include'), onPress: () => updateOptions({ skipsExportedTrips: false }) }}
        />
      )}
    </>
  );
}
