import type { ComponentProps } from 'react';
import { Metric } from '../../components/Metric';
import { useFormat } from '../../hooks/useFormat';

type TotalKmProps = Omit<ComponentProps<typeof Metric>, 'value' | 'unit'> & { kmTenths: number };

/** Shows `23.8 km`, or `30 km` for a whole number. */
export function TotalKm({ kmTenths, ...metricProps }: TotalKmProps) {
  const { formatInteger, formatKmValue } = useFormat();
  const value = kmTenths % 10 === 0 ? formatInteger(kmTenths / 10) : formatKmValue(kmTenths);
  return <Metric value={value} unit="km" {...metricProps} />;
}
