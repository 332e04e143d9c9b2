import type { Report, ReportRange } from '@merchant-delivery/domain/reports';
import { DAY_MS, isoTime } from '@merchant-delivery/domain/time';
import { Replica, type ReplicaParts } from '../shop/Replica';

/** A number of days that end with the business's today, or two dates. */
export type ReportPeriod = number | ReportRange;

export interface DatedReport {
  range: ReportRange;
  report: Report;
}

export class ReportService {
  constructor(private readonly parts: ReplicaParts) {}

  reportOn(period: ReportPeriod): Replica<DatedReport> {
    return new Replica(this.parts, { key: 'report', topics: ['orders', 'business', 'catalog'], fetch: () => this.fetch(period) });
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
