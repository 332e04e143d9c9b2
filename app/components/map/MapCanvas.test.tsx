import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { PaperProvider } from 'react-native-paper';
import '../../locales/allWords';
import { paperThemes } from '../../utils/theme';
import { MapCanvas } from './MapCanvas';

const shop = { id: 'shop', kind: 'store', point: { lat: 40.4, lng: -3.7 }, label: 'Panadería Sol' };

const mapWith = props => (
  <PaperProvider theme={paperThemes.light}>
    <MapCanvas mapboxToken={null} accessibilityLabel="Map" markers={[shop]} focus={[shop.point]} {...props} />
  </PaperProvider>
);
const renderMap = mapboxToken => render(mapWith({ mapboxToken }));

test("with a token, the map shows Mapbox's tiles, logo and links", () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderMap('pk.test');

  expect(JSON.stringify(screen.toJSON())).toContain('/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test');
  expect(screen.getByLabelText('Mapbox')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link', { name: '© OpenStreetMap' }));
  expect(openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

test('without a token, the map shows its markers and asks Mapbox for nothing', () => {
  renderMap(null);

  expect(JSON.stringify(screen.toJSON())).toContain('Panadería Sol');
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/mapbox\.com|"Mapbox"/);
});

if (Platform.OS === 'ios') {
  test('whatever is added to the map becomes its last child, but for tiles, which lie under all', () => {
    const keys = () => screen.UNSAFE_getByType(MapView).props.children.map(({ key }) => key);
    const added = { markers: [{ ...shop, id: 'door' }, shop], areas: [{ id: 'zone', corners: [shop.point, shop.point] }] };
    renderMap(null);
    screen.rerender(mapWith(added));
    expect(keys()).toEqual(['marker shop', 'area zone', 'marker door']);
    screen.rerender(mapWith({ ...added, mapboxToken: 'pk.test' }));
    expect(keys()).toEqual(['tiles', 'area zone', 'marker door', 'marker shop']);
  });
}
