import { reverseGeocodeAsync, type LocationGeocodedAddress } from 'expo-location';
import compact from 'lodash/compact';
import type { GeocoderService } from '../services/geocoder';

/** Formats as `Hafenweg 22, 48155 Münster`, with the country if it is not Germany. Any field may be null. */
function formatAddress(address: LocationGeocodedAddress): string {
  const street = address.street ? compact([address.street, address.streetNumber]).join(' ') : address.name;
  const town = compact([address.postalCode, address.city ?? address.subregion]).join(' ');
  return compact([street, town, address.isoCountryCode !== 'DE' && address.country]).join(', ');
}

export const geocoder: GeocoderService = {
  async findAddress({ lat, lon }) {
    const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
    return (address && formatAddress(address)) || null;
  },
};
