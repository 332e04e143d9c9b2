import { placeSchema } from '@merchant-delivery/domain/places';
import fc from 'fast-check';
import { findPlaces } from './gazetteer';

const labelsOf = async address => (await findPlaces(address)).map(place => place.label);

function findsFirst(title, rows) {
  describe(title, () => {
    test.each(Object.entries(rows))('%s', async (address, label) => {
      expect((await labelsOf(address))[0]).toMatch(label);
    });
  });
}

test('a place has its position, time zone and country, and is only town-exact', async () => {
  const [madrid] = await findPlaces('Calle Mayor 1, Madrid');
  expect(madrid).toEqual({
    label: 'Madrid, Comunidad de Madrid, España',
    lat: expect.closeTo(40.42, 1),
    lng: expect.closeTo(-3.7, 1),
    timezone: 'Europe/Madrid',
    precision: 'town',
    country: 'ES',
    is_sure: true,
  });
});

findsFirst('Spanish addresses', {
  'Madrid, España': /^Madrid,.*España/,
  'c/ gran via 28 3ºB madrid espana': /^Madrid,.*España/,
  'Plaza de Zocodover 2, 45001 Toledo': /^Toledo,.*España/,
  'Calle Colón 5, 46004 Valencia': /^Valencia,.*España/,
  'Calle Larios 3, malaga': /^Málaga/,
  'Calle Real 12, Getafe, Madrid': /^Getafe/,
  'Calle Mayor 4, 28370 Chinchón (Madrid)': /^Chinchón/,
  'Calle Larga 8, Jerez': /^Jerez de la Frontera/,
  'Calle Fermín Calbetón 4, San Sebastián': /^Donostia/,
  'Rúa Real 10, La Coruña': /^A Coruña/,
  'Av. Juárez 100, Col. Centro, 44100 Guadalajara, Jal., México': /^Guadalajara, Jalisco/,
  'Av. Insurgentes Sur 300, CDMX': /^Mexico City/,
  'Paseo de la Reforma 222, Ciudad de México': /^Mexico City/,
  'Av. Corrientes 1234, Buenos Aires, Argentina': /^Buenos Aires, Argentina/,
  'Carrera 7 # 32-16, Bogota': /^Bogotá/,
  'Santiago de Chile': /^Santiago, Chile/,
});

findsFirst('French addresses', {
  '12 rue de Rivoli, 75004 Paris': /^Paris.*France/,
  'Rue de la Paix Paris 2e': /^Paris.*France/,
  '5 bis place Bellecour Lyon': /^Lyon/,
  '3 rue Michelet, st etienne': /^Saint-Étienne \(42\)/,
  '8 rue Gabriel Péri, 93200 Saint-Denis': /^Saint-Denis \(93\)/,
  '1 cours Mirabeau, aix en provence': /^Aix-en-Provence/,
  '2 rue du Port, 13002 MARSEILLE CEDEX 02': /^Marseille/,
  'Rue du Rhône 10, 1204 Genève, Suisse': /^Genève/,
  'Rue Neuve 1, Bruxelles': /^Brussels/,
  '1500 rue Sainte-Catherine, Montreal, QC H3G 1S8': /^Montréal/,
});

findsFirst('German addresses', {
  'Marienplatz 1, 80331 München': /^Munich/,
  'marienplatz 1 muenchen': /^Munich/,
  'Hohe Str. 5, Koln': /^Köln/,
  'Königsallee 2, Duesseldorf': /^Düsseldorf/,
  'Zeil 10, 60313 Frankfurt': /^Frankfurt am Main/,
  'Marktplatz 1, Frankfurt (Oder)': /^Frankfurt \(Oder\)/,
  'Unter den Linden 77, D-10117 Berlin': /^Berlin, Deutschland/,
  'Bahnhofstraße 3, Giessen': /^Gießen/,
  'Stephansplatz 1, 1010 Wien, Österreich': /^Vienna, Österreich/,
  'Bahnhofstrasse 1, 8001Zürich': /^Zürich/,
});

findsFirst('English addresses', {
  '221B Baker Street, London NW1 6XE': /^London, England/,
  '350 Fifth Avenue New York NY 10118': /^New York City/,
  '1600 Pennsylvania Ave NW, Washington, DC 20500': /^Washington, District of Columbia/,
  '742 Evergreen Terrace, Springfield, IL 62704': /^Springfield, Illinois/,
  'springfield oregon usa': /^Springfield, Oregon/,
  '10 Main St, Paris, TX': /^Paris, Texas/,
  'Portland, Maine': /^Portland, Maine/,
  'Albany, New York': /^Albany, New York/,
  'Athens, Georgia': /^Athens, Georgia/,
  'Santa Fe, New Mexico': /^Santa Fe, New Mexico/,
  'Lebanon, PA': /^Lebanon, Pennsylvania/,
  '100 Market St St. Louis MO': /^St. Louis, Missouri/,
  'London, Ontario': /^London, Ontario/,
  'Federal Way': /^Federal Way/,
  'West Jordan': /^West Jordan/,
  '1 Hay Street, Perth WA 6000, Australia': /^Perth, Western Australia/,
});

findsFirst('streets named after other towns', {
  'Calle de Toledo 5, Madrid': /^Madrid,.*España/,
  'Calle de Madrid 5, Getafe': /^Getafe/,
  'calle madrid toledo': /^Toledo,.*España/,
  'Alcalá 20, Madrid': /^Madrid,.*España/,
  'Avenida Ciudad de Barcelona 7, Soria': /^Soria/,
  '12 rue de Paris, Vichy': /^Vichy/,
  '12 rue de Lyon Paris France': /^Paris.*France/,
  '40 London Road, Bath': /^Bath, England/,
  '9 New York Avenue, Dover, DE': /^Dover, Delaware/,
  'Frankfurter Straße 3, Kassel': /^Kassel/,
});

findsFirst('names in another of the four languages', {
  'Londres, Reino Unido': /^London, England/,
  'Cologne, Allemagne': /^Köln/,
  'Cordoba, Spanien': /^Córdoba,.*España/,
  'Córdoba, Argentine': /^Córdoba, Argentina/,
  'Nueva York, Estados Unidos': /^New York City/,
  'Seville, Spain': /^Sevilla/,
});

findsFirst('short forms', {
  'Av. Corrientes 1200, CABA': /^Buenos Aires, Argentina/,
  'Av. Santa Fe 3253, C1425 C.A.B.A.': /^Buenos Aires, Argentina/,
  'Defensa 855, Capital Federal': /^Buenos Aires, Argentina/,
  'Carrer de Mallorca 401, BCN': /^Barcelona,.*España/,
  '12 Lê Lợi, Quận 1, TP. HCM': /^Ho Chi Minh/,
  'Caba, Philippines': /^Caba,/,
});

findsFirst('the shape of a postcode', {
  '300 Dufferin Ave, London N6A 4L9': /^London, Ontario/,
  '2 High Street, Perth PH1 5PH': /^Perth, Scotland/,
  '1 Main St, Cambridge 02142': /^Cambridge, Massachusetts/,
  '12 Wide Bargate, Boston PE21 6SR': /^Boston, England/,
  'Bv. San Juan 50, X5000 Córdoba': /^Córdoba, Argentina/,
  'Rua Direita 5, 8600-315 Lagos': /^Lagos, Portugal/,
});

findsFirst('other scripts', {
  'ул. Тверская 7, Москва': /^Moscow/,
  'Россия, г. Казань, ул. Баумана 5': /^Kazan/,
  'вул. Хрещатик 22, Київ, Україна': /^Kyiv|^Kiev/,
  'Ερμού 10, ΑΘΗΝΑ': /^Athens, Greece/,
  'شارع التحرير ١٥، القاهرة': /^Cairo/,
  'خیابان ولیعصر، تهران': /^Tehran/,
  'דיזנגוף 50, תל אביב': /^Tel Aviv/,
  '東京都渋谷区神南1-2-3': /Japan/,
  北京市朝阳区建国路88号: /^Beijing/,
  '서울특별시 중구 세종대로 110': /^Seoul/,
  'एमजी रोड, मुंबई': /^Mumbai/,
});

test.each([
  ['Calle Real 3, Valencia', { region: 'ES' }, /España/],
  ['Calle Real 3, Valencia', { region: 'US', timezone: 'Europe/Madrid' }, /España/],
  ['Calle Real 3, Valencia', { region: 'ES', timezone: 'America/Caracas' }, /Venezuela/],
  ['Calle Real 3, Valencia, Venezuela', { region: 'ES', timezone: 'Europe/Madrid' }, /Venezuela/],
  ['10 Main St, Paris, TX', { region: 'FR', timezone: 'Europe/Paris' }, /Texas/],
  ['5 Congress St, Portland', { region: 'US', timezone: 'America/New_York' }, /Maine/],
  ['Calle Mayor 1, Madrid', { region: 'US', timezone: 'America/Chicago' }, /España/],
  ['Calle Mayor 1, Madrid', { region: '419', timezone: 'constructor' }, /España/],
])('%s on a device with %j', async (address, hints, label) => {
  expect((await findPlaces(address, hints))[0].label).toMatch(label);
});

test.each([
  ['Calle Real 3, Valencia', {}, false],
  ['Calle Real 3, Valencia', { region: 'ES', timezone: 'Europe/Madrid' }, true],
  ['12 Main St, Springfield', { region: 'US' }, false],
  ['Calle Real 12, Getafe, Madrid', {}, true],
  ['Av. Corrientes 1200, CABA', {}, true],
])('%s with %j is sure: %s', async (address, hints, isSure) => {
  const [best, ...others] = await findPlaces(address, hints);
  expect([best.is_sure, others.some(place => place.is_sure)]).toEqual([isSure, false]);
});

test('namesakes are offered beside the likeliest town, at most five in all', async () => {
  const labels = await labelsOf('Córdoba');
  expect(labels).toEqual(expect.arrayContaining(['Córdoba, Argentina', 'Córdoba, Andalucía, España']));
  expect(labels).toHaveLength(5);
});

test('no two places have the same label', async () => {
  const labels = await labelsOf('San Jose, Philippines');
  expect(labels.filter(label => label === 'San Jose, Philippines')).toHaveLength(1);
});

test.each(['', '12345', '?!', 'Qwxzy 5', 'Calle de Toledo 5', 'Qwxzy, España', 'Düsseldorf, France', "'; drop table towns; --q"])(
  'finds no town in "%s"',
  async address => {
    expect(await labelsOf(address)).toEqual([]);
  }
);

test('any text gives a valid list', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 300 }), async text => {
      expect(placeSchema.array().safeParse(await findPlaces(text)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 100 }
  );
});
