import type { Position } from '../../src/domain/geo';

export interface DemoLocation extends Position {
  address: string;
}

export interface DemoClient extends DemoLocation {
  partnerName: string;
  purposes: string[];
}

// People and businesses are fictional.
export const HOME: DemoLocation = { address: 'Lindenstraße 4, 48291 Telgte', lat: 51.9812, lon: 7.7861 };
export const STUDIO: DemoLocation = { address: 'Steinfurter Straße 51, 48149 Münster', lat: 51.9716, lon: 7.6079 };
export const FAMILY: DemoLocation = { address: 'Am Sparrenberg 14, 33602 Bielefeld', lat: 52.0148, lon: 8.5301 };

export const CLIENTS: DemoClient[] = [
  {
    partnerName: 'Kranich Design GmbH',
    purposes: ['Kickoff-Workshop', 'Designabnahme', 'Jour fixe'],
    address: 'Hafenweg 22, 48155 Münster',
    lat: 51.9516,
    lon: 7.6412,
  },
  {
    partnerName: 'Nordlicht Studio',
    purposes: ['Fotoshooting', 'Bildauswahl'],
    address: 'Freckenhorster Straße 18, 48231 Warendorf',
    lat: 51.9497,
    lon: 7.9914,
  },
  {
    partnerName: 'Bäckerei Schulte-Öhm',
    purposes: ['Präsentation Verpackungsdesign', 'Briefing Filialkampagne'],
    address: 'Marktstraße 9, 48268 Greven',
    lat: 52.0925,
    lon: 7.6117,
  },
  {
    partnerName: 'Emstal Maschinenbau KG',
    purposes: ['Abstimmung Messestand', 'Workshop Markenauftritt'],
    address: 'Industriestraße 40, 59229 Ahlen',
    lat: 51.7668,
    lon: 7.9012,
  },
  {
    partnerName: 'Druckhaus Tecklenborn',
    purposes: ['Druckabnahme Katalog'],
    address: 'Hansastraße 77, 49090 Osnabrück',
    lat: 52.2871,
    lon: 8.0335,
  },
];

export const PRIVATE_DESTINATIONS: DemoLocation[] = [
  { address: 'Orkotten 31, 48291 Telgte', lat: 51.9722, lon: 7.7702 },
  { address: 'Sentruper Straße 315, 48161 Münster', lat: 51.9484, lon: 7.5889 },
  { address: 'Hauptstraße 12, 48346 Ostbevern', lat: 52.0377, lon: 7.8436 },
];
