import type { Position } from '../domain/geo';

export interface GeocoderService {
  /** Resolves to null if no address is known. It needs the network and the foreground, and may never settle. */
  findAddress(position: Position): Promise<string | null>;
}
