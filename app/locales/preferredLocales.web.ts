/** Without expo-localization, which brings React along: the order page asks this before the rest of its code has come. */
export const preferredLocales = (): { language: string; region?: string }[] =>
  navigator.languages.map(tag => {
    const [language = '', ...rest] = tag.split('-');
    return { language, region: rest.find(part => /^([a-z]{2}|\d{3})$/i.test(part))?.toUpperCase() };
  });
