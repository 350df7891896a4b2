import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import type { Position } from '../domain/geo';
import { getRouteBounds } from '../domain/route';
import type { RouteMap, RouteMapProps } from '../services/map';

const REGION_SCALE = 1.4;
const MIN_REGION_DEGREES = 0.005;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function convertPosition({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function getRegion(positions: Position[]): Region {
  const { southWest, northEast } = getRouteBounds(positions);
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lon + northEast.lon) / 2,
    latitudeDelta: Math.max(MIN_REGION_DEGREES, (northEast.lat - southWest.lat) * REGION_SCALE),
    longitudeDelta: Math.max(MIN_REGION_DEGREES, (northEast.lon - southWest.lon) * REGION_SCALE),
  };
}

function PlatformMap({ positions, lines, markers, casingColor, isDark }: RouteMapProps) {
  return (
    // On Android the map ignores its own pointerEvents, and a press on a marker would move it for good.
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <MapView
        style={StyleSheet.absoluteFill}
        initialRegion={getRegion(positions)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
      >
        <Polyline coordinates={positions.map(convertPosition)} strokeColor={casingColor} strokeWidth={8} />
        {lines.map((line) => (
          <Polyline
            key={line.color}
            coordinates={line.positions.map(convertPosition)}
            strokeColor={line.color}
            strokeWidth={5}
            zIndex={1}
          />
        ))}
        {markers.map(({ key, position, symbol }) => (
          <Marker key={key} coordinate={convertPosition(position)} anchor={CENTRE_ANCHOR}>
            {symbol}
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

/** Returns null for an Android build without a Google Maps key, in which mounting the map crashes the app. */
export function findRouteMap(): RouteMap | null {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true ? PlatformMap : null;
}
