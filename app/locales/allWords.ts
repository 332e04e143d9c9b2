import type { Language } from '@merchant-delivery/domain/languages';
import de from './de/common.json';
import en from './en/common.json';
import es from './es/common.json';
import fr from './fr/common.json';
import { startWords, type Words } from './i18n';

startWords({ en, es, fr, de } satisfies Record<Language, Words>);
