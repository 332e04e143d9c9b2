import { ERRORS, type ErrorBody } from '@merchant-delivery/domain/errors';
import { MAX_PAGE_LIMIT, type Page } from '@merchant-delivery/domain/paging';
import { SECOND_MS } from '@merchant-delivery/domain/time';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import i18next from 'i18next';
import { RequestError } from '../../utils/errors';
import { holdReloadDuring } from '../../utils/reloadHolds';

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

  constructor(
    private readonly baseUrl: string,
    credentials: Credentials | null,
    private readonly onOutcome?: (requestError: RequestError | null, isRead: boolean) => void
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
    const isRead = config.method === 'GET';
    try {
      // The server writes its mail in this language.
      const headers = { 'Accept-Language': i18next.language, ...this.headers, ...config.headers };
      const answer = axios.request<Answer>({ baseURL: this.baseUrl, timeout: TIMEOUT_MS, ...config, headers });
      const { data } = await (isRead ? answer : holdReloadDuring(answer));
      this.onOutcome?.(null, isRead);
      return data;
    } catch (error) {
      if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) throw error;
      const requestError = requestErrorFrom(error.response?.data?.error);
      this.onOutcome?.(requestError, isRead);
      throw requestError;
    }
  }
}
