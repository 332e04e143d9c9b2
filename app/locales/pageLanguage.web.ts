/** Screen readers choose their voice by it, and browsers their offer to translate. */
export function setPageLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
