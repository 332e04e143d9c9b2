import { Image, Linking, StyleSheet, Text, View } from 'react-native';
import { radius, space, type Palette } from '../../utils/theme';

// Mapbox's terms ask for its logo and for these three links, in these words.
const LINKS = {
  '© Mapbox': 'https://www.mapbox.com/about/maps/',
  '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
  'Improve this map': 'https://www.mapbox.com/map-feedback/',
};

export function MapboxCredits({ palette }: { palette: Palette }): React.JSX.Element {
  return (
    <View style={styles.bar}>
      <Image source={require('../../assets/mapbox-logo.png')} style={styles.logo} accessibilityLabel="Mapbox" />
      <View style={[styles.links, { backgroundColor: palette.surface }]}>
        {Object.entries(LINKS).map(([text, url]) => (
          <Text
            key={url}
            role="link"
            allowFontScaling={false}
            style={[styles.link, { color: palette.mutedText }]}
            onPress={() => Linking.openURL(url)}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  logo: { width: 88, height: 23 },
  links: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  link: { fontSize: 10, lineHeight: 16 },
});
