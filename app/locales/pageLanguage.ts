/** Only a web page has a `lang`. */
export function setPageLanguage(_locale: string): void {}
