import { readCoordinates } from './coordinates';

test.each([
  '40.4168, -3.7038',
  ' 40.4168,-3.7038\n',
  '40.4168 −3.7038',
  '(40.4168, -3.7038)',
  '40,4168, -3,7038',
  '40,4168; -3,7038',
  '40,4168,-3,7038',
  '40.4168° N, 3.7038° W',
  '40,41680° n, 3,70380° w',
  `40°25'00.5"N 3°42'13.7"W`,
  '40° 25.008′ N 3° 42.228′ W',
  'geo:40.4168,-3.7038?z=17',
  'geo:0,0?q=40.4168,-3.7038(Home)',
  'https://www.google.com/maps/@40.4168,-3.7038,17z',
  'https://www.google.com/maps/place/Sol/@40.5,-3.9,12z/data=!3m1!4b1!4m6!3m5!1s0x0:0x1!8m2!3d40.4168!4d-3.7038!16s',
  'https://www.google.com/maps/search/40.4168,+-3.7038?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=40.4168%2C-3.7038',
  'https://www.google.com/maps/dir/41.1,2.1/40.4168,-3.7038/@40.9,-1.2,7z',
  'My door: https://maps.google.com/?q=40.4168,-3.7038 thanks',
  'https://maps.apple.com/?address=Calle%20Luna%207&ll=40.4168,-3.7038&q=Home',
  'https://maps.apple.com/?q=7,2%20Calle%20Luna&ll=40.4168,-3.7038',
  'https://maps.apple.com/place?coordinate=40.4168%2C-3.7038',
  'https://www.openstreetmap.org/?mlat=40.4168&mlon=-3.7038#map=12/40.5/-3.9',
  'https://www.openstreetmap.org/#map=19/40.4168/-3.7038',
  'https://waze.com/ul?ll=40.4168%2C-3.7038&navigate=yes',
  'https://www.bing.com/maps?cp=40.4168%7E-3.7038&lvl=16',
  'https://yandex.com/maps/?ll=-3.7038%2C40.4168&z=16',
])('%j is the Puerta del Sol', text => {
  expect(readCoordinates(text)).toEqual({ lat: expect.closeTo(40.4168, 4), lng: expect.closeTo(-3.7038, 4) });
});

test('south and east have their signs', () => {
  expect(readCoordinates('33.5° S 151.25° E')).toEqual({ lat: -33.5, lng: 151.25 });
});

test.each(['', '7, 2', 'Calle Luna 7, 2B', '40.4168', '91.5, 3.5', '40.5, 181.5', '40.5, 3.5, 2.5'])('%j is not coordinates', text => {
  expect(readCoordinates(text)).toBe('not_coordinates');
});

test.each([
  'https://maps.app.goo.gl/AbCd1234',
  'https://maps.google.com/?q=Calle+Luna+7',
  'geo:0,0?q=Calle+Luna+7',
  'https://www.google.com/maps/dir/Sol/Retiro/@40.9,-1.2,7z',
  'https://maps.google.com/?q=140.5,3.5',
  'https://example.com/%E0%A4%A',
])('%j is a link without a point', text => {
  expect(readCoordinates(text)).toBe('link_without_point');
});
