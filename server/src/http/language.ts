import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { LANGUAGES, type Language } from '@merchant-delivery/domain/languages';

/** The best of the app's languages by `Accept-Language`, if the caller names any of them. */
export function languageOf({ headers }: FastifyRequest): Language | undefined {
  const asked = new Negotiator({ headers }).languages().map(tag => tag.slice(0, 2).toLowerCase());
  return asked.flatMap(code => LANGUAGES.filter(language => language === code))[0];
}
