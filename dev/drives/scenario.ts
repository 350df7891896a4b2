import { millisecondsInHour } from 'date-fns/constants';
import type { LocationFix } from '../../src/domain/detection/locationFix';
import type { Position } from '../../src/domain/geo';
import { HOME } from '../demo/demoLocations';
import { movePosition } from './drives';

interface LegOptions {
  /** Default: 5 s. */
  intervalMs?: number;
  /** Default: `east`. */
  heading?: 'north' | 'east' | 'south' | 'west';
  /** Default: 5 m. */
  accuracy?: number;
}

const HEADINGS = { north: [1, 0], east: [0, 1], south: [-1, 0], west: [0, -1] } as const;

/** Builds the fixes of a phone from consecutive legs. Each leg reports fixes after its start, up to its end. */
export class Scenario {
  readonly fixes: LocationFix[] = [];
  position: Position = { lat: HOME.lat, lon: HOME.lon };

  constructor(public time: number) {}

  private addLeg(durationMs: number, speed: number, options: LegOptions): this {
    const { intervalMs = 5000, heading = 'east', accuracy = 5 } = options;
    const [north, east] = HEADINGS[heading];
    for (let remainingMs = Math.round(durationMs); remainingMs > 0; remainingMs -= intervalMs) {
      const stepMs = Math.min(intervalMs, remainingMs);
      const stepMeters = (speed * stepMs) / 1000;
      this.time += stepMs;
      this.position = movePosition(this.position, north * stepMeters, east * stepMeters);
      this.fixes.push({ t: this.time, ...this.position, speed, accuracy });
    }
    return this;
  }

  move(distanceKm: number, speedKmh: number, options: LegOptions = {}): this {
    return this.addLeg((distanceKm / speedKmh) * millisecondsInHour, speedKmh / 3.6, options);
  }

  rest(minutes: number, options: LegOptions = {}): this {
    return this.addLeg(minutes * 60_000, 0, options);
  }

  /** Lets time pass without fixes, while the phone moves `distanceKm` east. */
  skip(minutes: number, distanceKm = 0): this {
    this.time += minutes * 60_000;
    this.position = movePosition(this.position, 0, distanceKm * 1000);
    return this;
  }

  /** Removes and returns the fixes so far, for delivery in stages. */
  takeFixes(): LocationFix[] {
    return this.fixes.splice(0);
  }
}
