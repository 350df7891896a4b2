import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { SectionLabel } from '../../components/SectionLabel';
import { useFormat } from '../../hooks/useFormat';
import type { Overview } from '../../logbook/reports/overview';
import { CommuteCard } from './CommuteCard';
import { TotalKm } from './TotalKm';
import { VehicleShareRow } from './VehicleShareRow';

const INITIAL_PARTNER_COUNT = 5;
const PARTNER_PAGE_SIZE = 20;

function PartnerList({ partners }: Pick<Overview, 'partners'>) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const [visibleCount, setVisibleCount] = useState(INITIAL_PARTNER_COUNT);
  return (
    <ListGroup>
      {partners.slice(0, visibleCount).map(({ record, totals }) => (
        <ListRow
          key={record.id}
          title={record.name}
          subtitle={`${t('overview.tripCount', { count: totals.tripCount })} · ${formatCents(totals.amountCents)}`}
          accessory={<TotalKm size="small" kmTenths={totals.kmTenths} />}
        />
      ))}
      {partners.length > visibleCount && (
        <ListRow
          title={t('overview.showMorePartners')}
          accessory={<Icon name="chevron-down" size={16} color="muted" />}
          onPress={() => setVisibleCount(visibleCount + PARTNER_PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}

/** The sections below the graph: companies, commuting allowance, vehicles and partners. */
export function Breakdowns({ overview, isFiltered }: { overview: Overview; isFiltered: boolean }) {
  const { t } = useTranslation();
  const { formatCents, formatKm } = useFormat();
  const { companies, commutes, vehicles, partners } = overview;
  return (
    <>
      <SectionLabel title={t('overview.byCompany')} />
      <ListGroup>
        {companies.map(({ record, totals }) => (
          <ListRow
            key={record.id}
            title={record.name}
            subtitle={`${t('overview.tripCount', { count: totals.tripCount })} · ${formatKm(totals.kmTenths)}`}
            accessory={<Metric size="small" value={formatCents(totals.amountCents)} />}
          />
        ))}
      </ListGroup>

      {commutes.length > 0 && <SectionLabel title={t('overview.commute.title')} />}
      {commutes.map((companyCommutes) => (
        <CommuteCard key={companyCommutes.company.id} commutes={companyCommutes} />
      ))}

      <SectionLabel title={t('overview.byVehicle')} />
      <ListGroup>
        {vehicles.map((vehicleTotals) => (
          <VehicleShareRow key={vehicleTotals.record.id} {...vehicleTotals} />
        ))}
      </ListGroup>
      {isFiltered && (
        <AppText variant="caption" color="muted" className="px-1">
          {t('overview.vehiclesOfAllCompanies')}
        </AppText>
      )}

      {partners.length > 0 && (
        <>
          <SectionLabel title={t('overview.byPartner')} />
          <PartnerList partners={partners} />
        </>
      )}
    </>
  );
}
