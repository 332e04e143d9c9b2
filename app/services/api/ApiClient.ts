import { ERRORS, type ErrorBody } from '@merchant-delivery/domain/errors';
import { MAX_PAGE_LIMIT, type Page } from '@merchant-delivery/domain/paging';
import type { ReadAnswer } from '@merchant-delivery/domain/reads';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import i18next from 'i18next';
import { RequestError } from '../../utils/errors';
import { holdReloadDuring } from '../../utils/reloadHolds';
import { ReadBatch } from './ReadBatch';

const TIMEOUT_MS = 10 * SECOND_MS;

export interface Credentials {
  token: string;
  membershipId?: string;
}

type Query = Record<string, string | number | boolean | null | undefined>;

/** An answer that is not this API's, such as a proxy's error page, counts as none. */
export function requestErrorFrom(error: ErrorBody['error'] | undefined): RequestError {
  return error && error.code in ERRORS ? new RequestError(error.code, error.fields) : new RequestError('no_answer');
}

/** The server's HTTP API, for one caller. Every failure is a `RequestError`. */
export class ApiClient {
  /** For what loads a private file by itself, such as an image. */
  readonly headers: Record<string, string>;
  private batch?: ReadBatch;

  constructor(
    private readonly baseUrl: string,
    credentials: Credentials | null,
    private readonly onOutcome?: (requestError: RequestError | null) => void
  ) {
    this.headers = {
      ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
      ...(credentials?.membershipId && { 'X-Membership-Id': credentials.membershipId }),
    };
  }

  urlOf(path: string): string {
    return this.baseUrl + path;
  }

  get<Answer>(url: string, params?: Query): Promise<Answer> {
    return this.request({ method: 'GET', url, params });
  }

  /** The reads that are made from now until the running code waits go as one request. */
  gatherReads(): void {
    this.batch = new ReadBatch(async paths =>
      paths.length === 0 ? [] : (await this.send<{ answers: ReadAnswer[] }>({ method: 'POST', url: '/reads', data: { paths } })).answers
    );
  }

  /** Every page of a list, or those from `params.cursor` on. */
  async getAll<Item>(url: string, params?: Query): Promise<Item[]> {
    const items: Item[] = [];
    let cursor = params?.cursor;
    do {
      const page: Page<Item> = await this.get(url, { ...params, limit: MAX_PAGE_LIMIT, cursor });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }

  post<Answer = void>(url: string, data: unknown = {}): Promise<Answer> {
    return this.request({ method: 'POST', url, data });
  }

  put<Answer>(url: string, data: unknown): Promise<Answer> {
    return this.request({ method: 'PUT', url, data });
  }

  patch<Answer>(url: string, data: unknown): Promise<Answer> {
    return this.request({ method: 'PATCH', url, data });
  }

  delete(url: string): Promise<void> {
    return this.request({ method: 'DELETE', url });
  }

  async request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
    try {
      const answer = await (config.method === 'GET' ? this.read<Answer>(config) : holdReloadDuring(this.send<Answer>(config)));
      this.onOutcome?.(null);
      return answer;
    } catch (error) {
      if (error instanceof RequestError) this.onOutcome?.(error);
      throw error;
    }
  }

  private async read<Answer>(config: AxiosRequestConfig): Promise<Answer> {
    if (!this.batch?.isOpen || config.responseType) return this.send(config);
    const answer = await this.batch.add(axios.getUri(config));
    if (answer && 'body' in answer) return answer.body as Answer;
    throw requestErrorFrom(answer?.error);
  }

  private async send<Answer>(config: AxiosRequestConfig): Promise<Answer> {
    try {
      // The server writes its mail in this language.
      const headers = { 'Accept-Language': i18next.language, ...this.headers, ...config.headers };
      return (await axios.request<Answer>({ baseURL: this.baseUrl, timeout: TIMEOUT_MS, ...config, headers })).data;
    } catch (error) {
      throw isAxiosError<Partial<ErrorBody> | undefined>(error) ? requestErrorFrom(error.response?.data?.error) : error;
    }
  }
}
