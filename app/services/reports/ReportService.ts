import type { Report, ReportRange, RiderTotal } from '@merchant-delivery/domain/reports';
import { DAY_MS, isoTime, MINUTE_MS } from '@merchant-delivery/domain/time';
import { Replica, type ReplicaParts } from '../shop/Replica';

/** A number of days that end with the business's today, or two dates. */
export type ReportPeriod = number | ReportRange;

export interface DatedReport {
  range: ReportRange;
  report: Report;
}

export interface DatedRiderTotals {
  date: string;
  totals: RiderTotal[];
}

const CSV_TIMEOUT_MS = 5 * MINUTE_MS;

export class ReportService {
  constructor(private readonly parts: ReplicaParts) {}

  reportOn(period: ReportPeriod): Replica<DatedReport> {
    return new Replica(this.parts, { key: 'report', topics: ['orders', 'business', 'catalog'], fetch: () => this.fetch(period) });
  }

  /** `null` follows the business's today. */
  riderTotalsOn(picked: string | null): Replica<DatedRiderTotals> {
    const fetch = async (): Promise<DatedRiderTotals> => {
      const date = picked ?? (await this.lastDays(1)).to;
      return { date, totals: await this.parts.api.getAll('/reports/cash', { date }) };
    };
    return new Replica(this.parts, { key: 'rider-totals', topics: ['orders', 'members'], fetch });
  }

  /** As bytes: reading it as text would drop the mark that tells a spreadsheet its encoding. */
  ordersCsv(range: ReportRange, lang: string): Promise<ArrayBuffer> {
    const params = { ...range, lang };
    return this.parts.api.request({
      method: 'GET',
      url: '/reports/orders.csv',
      params,
      responseType: 'arraybuffer',
      timeout: CSV_TIMEOUT_MS,
    });
  }

  private async fetch(period: ReportPeriod): Promise<DatedReport> {
    const range = typeof period === 'number' ? await this.lastDays(period) : period;
    return { range, report: await this.parts.api.get<Report>('/reports', range) };
  }

  private async lastDays(count: number): Promise<ReportRange> {
    const { today } = await this.parts.api.get<{ today: string }>('/business/day');
    return { from: isoTime(Date.parse(today) - (count - 1) * DAY_MS).slice(0, 10), to: today };
  }
}
