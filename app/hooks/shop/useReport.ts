import { useMemo } from 'react';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { DatedReport, ReportPeriod } from '../../services/reports/ReportService';
import { useReplica, type Watched } from './useReplica';

export function useReport(period: ReportPeriod): Watched<DatedReport> {
  const { reports } = useWorkspace().shop;
  return useReplica(useMemo(() => reports.reportOn(period), [reports, period]));
}
