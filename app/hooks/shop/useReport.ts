import { useMemo } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { DatedReport, DatedRiderTotals, ReportPeriod } from '../../services/reports/ReportService';
import { useReplica, type Watched } from './useReplica';

export function useReport(period: ReportPeriod): Watched<DatedReport> {
  const { reports } = useWorkspace().shop;
  return useReplica(useMemo(() => reports.reportOn(period), [reports, period]));
}

export function useRiderTotals(date: string | null): Watched<DatedRiderTotals> {
  const { reports } = useWorkspace().shop;
  return useReplica(useMemo(() => reports.riderTotalsOn(date), [reports, date]));
}
