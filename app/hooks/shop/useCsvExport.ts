import { csvFileName, type ReportRange } from '@merchant-delivery/domain/reports';
import i18next from 'i18next';
import { useWorkspace } from '../../contexts/ServicesContext';
import { saveFile } from '../../services/device/saveFile';
import { useAction, type Action } from '../forms/useAction';

export function useCsvExport(range: ReportRange): Action<[]> {
  const { reports } = useWorkspace().shop;
  return useAction(async () => saveFile(csvFileName(range), 'text/csv', await reports.ordersCsv(range, i18next.language)));
}
