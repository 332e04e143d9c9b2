// What people write after a town: its country and, where that is the custom, its state. The codes are those of GeoNames.

export const LANGUAGES = ['en', 'es', 'fr', 'de'];

/** Names beside those that `Intl` knows. */
export const COUNTRY_NICKNAMES: Record<string, string[]> = {
  US: ['USA', 'U.S.A.', 'U.S.', 'United States of America', 'EE. UU.', 'EEUU', 'EUA'],
  GB: ['UK', 'U.K.', 'Great Britain', 'Gran Bretaña', 'Grande-Bretagne', 'Großbritannien'],
  MX: ['Méjico'],
  NL: ['Holland', 'Holanda', 'Hollande', 'The Netherlands'],
  CZ: ['Czech Republic'],
  TR: ['Turkey'],
};

/** By country: each state's code, its name and its other names, set apart by slashes. */
const STATES = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California/Californie/Kalifornien, CO Colorado, CT Connecticut, DE Delaware,
    DC District of Columbia/D.C., FL Florida/Floride, GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa, KS Kansas,
    KY Kentucky, LA Louisiana/Luisiana/Louisiane, ME Maine, MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi,
    MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey/Nueva Jersey, NM New Mexico/Nuevo México,
    NY New York/Nueva York/N.Y., NC North Carolina/Carolina del Norte, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon,
    PA Pennsylvania/Pensilvania, RI Rhode Island, SC South Carolina/Carolina del Sur, SD South Dakota, TN Tennessee, TX Texas, UT Utah,
    VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
  CA: `01 Alberta/AB, 02 British Columbia/Colombie-Britannique/BC, 03 Manitoba/MB, 04 New Brunswick/Nouveau-Brunswick/NB,
    05 Newfoundland and Labrador/Newfoundland/NL, 07 Nova Scotia/Nouvelle-Écosse/NS, 08 Ontario/ON, 09 Prince Edward Island/PE/PEI,
    10 Québec/QC, 11 Saskatchewan/SK, 12 Yukon/YT, 13 Northwest Territories/NT, 14 Nunavut/NU`,
  AU: `01 Australian Capital Territory/ACT, 02 New South Wales/NSW, 03 Northern Territory/NT, 04 Queensland/QLD, 05 South Australia/SA,
    06 Tasmania/TAS, 07 Victoria/VIC, 08 Western Australia/WA`,
  GB: 'ENG England/Inglaterra/Angleterre, SCT Scotland/Escocia/Écosse/Schottland, WLS Wales/Gales, NIR Northern Ireland',
  MX: `01 Aguascalientes/Ags, 02 Baja California/BC/B.C., 03 Baja California Sur/BCS/B.C.S., 04 Campeche/Camp, 05 Chiapas/Chis,
    06 Chihuahua/Chih, 07 Coahuila/Coah, 08 Colima, 09 Ciudad de México/CDMX/DF/D.F., 10 Durango/Dgo, 11 Guanajuato/Gto, 12 Guerrero/Gro,
    13 Hidalgo/Hgo, 14 Jalisco/Jal, 15 Estado de México/Edomex/Méx, 16 Michoacán/Mich, 17 Morelos/Mor, 18 Nayarit/Nay,
    19 Nuevo León/NL/N.L., 20 Oaxaca/Oax, 21 Puebla/Pue, 22 Querétaro/Qro, 23 Quintana Roo/Q. Roo, 24 San Luis Potosí/SLP/S.L.P.,
    25 Sinaloa/Sin, 26 Sonora/Son, 27 Tabasco/Tab, 28 Tamaulipas/Tamps, 29 Tlaxcala/Tlax, 30 Veracruz/Ver, 31 Yucatán/Yuc,
    32 Zacatecas/Zac`,
  ES: `07 Illes Balears/Baleares/Islas Baleares/Mallorca, 27 La Rioja, 29 Comunidad de Madrid, 31 Región de Murcia, 32 Navarra, 34 Asturias,
    39 Cantabria, 51 Andalucía, 52 Aragón, 53 Canarias/Tenerife/Gran Canaria, 54 Castilla-La Mancha, 55 Castilla y León,
    56 Catalunya/Cataluña, 57 Extremadura, 58 Galicia, 59 Euskadi/País Vasco/Vizcaya/Bizkaia/Guipúzcoa/Gipuzkoa/Álava,
    60 Comunitat Valenciana/Comunidad Valenciana`,
  DE: `01 Baden-Württemberg, 02 Bayern/Bavaria, 05 Hessen, 06 Niedersachsen, 07 Nordrhein-Westfalen/NRW, 08 Rheinland-Pfalz, 09 Saarland,
    10 Schleswig-Holstein, 11 Brandenburg, 12 Mecklenburg-Vorpommern, 13 Sachsen, 14 Sachsen-Anhalt, 15 Thüringen`,
};

export const states = Object.entries(STATES).flatMap(([country, list]) =>
  list.split(/,\s+/).map(entry => {
    const [code = '', ...words] = entry.split(' ');
    const names = words.join(' ').split('/');
    return { country, code, names: country === 'US' ? [...names, code] : names };
  })
);

/** In the order of their postcodes, from 01. */
const SPANISH_PROVINCES =
  'VI AB A AL AV BA PM B BU CC CA CS CR CO C CU GI GR GU SS H HU J LE L LO LU M MA MU NA OR O P GC PO SA TF S SG SE SO T TE TO V VA BI ZA Z CE ML';

/** The two digits that begin a district's postcodes, in the countries whose postcodes follow their districts. */
export function postcodePrefix(country: string, district: string): string | null {
  if (country === 'ES') return String(SPANISH_PROVINCES.split(' ').indexOf(district) + 1).padStart(2, '0');
  return country === 'FR' ? district.replace(/^2[AB]$/, '20') : null;
}

/** The language that most of a country speaks. */
export const languageOf = (country: string): string => new Intl.Locale(`und-${country}`).maximize().language;

/** What addresses call a town, and GeoNames does not. By the town's name and country there. */
export const TOWN_NICKNAMES: Record<string, string[]> = {
  'Buenos Aires, AR': ['CABA', 'C.A.B.A.', 'Capital Federal', 'Cap. Fed.', 'Bs. As.'],
  'Barcelona, ES': ['BCN', 'Barna'],
  'Belo Horizonte, BR': ['BH'],
  'Frankfurt am Main, DE': ['FFM', 'Frankfurt a. M.'],
  'Guadalajara, MX': ['GDL'],
  'Ho Chi Minh City, VN': ['HCMC', 'TP. HCM', 'TPHCM'],
  'Kuala Lumpur, MY': ['KL'],
  'Los Angeles, US': ['LA', 'L.A.'],
  'Monterrey, MX': ['MTY'],
  'Saint Petersburg, RU': ['СПб'],
  'San Francisco, US': ['SF'],
};
