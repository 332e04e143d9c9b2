import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import '../../locales/i18n';
import { paperThemes } from '../../utils/theme';
import { MapCanvas } from './MapCanvas';

const shop = { id: 'shop', kind: 'store', point: { lat: 40.4, lng: -3.7 }, label: 'Panadería Sol' };

const renderMap = mapboxToken =>
  render(
    <PaperProvider theme={paperThemes.light}>
      <MapCanvas mapboxToken={mapboxToken} accessibilityLabel="Map" markers={[shop]} focus={[shop.point]} />
    </PaperProvider>
  );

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
