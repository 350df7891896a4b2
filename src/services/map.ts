import type { ComponentType, ReactElement } from 'react';
import type { Position } from '../domain/geo';

export interface RouteMapProps {
  /** The map fits these positions when it mounts. */
  positions: Position[];
  lines: { positions: Position[]; color: string }[];
  /** Each `symbol` is centred on its position. */
  markers: { key: string; position: Position; symbol: ReactElement }[];
  casingColor: string;
  isDark: boolean;
}

/** The platform's map as a static image that fills its parent and takes no gestures. */
export type RouteMap = ComponentType<RouteMapProps>;
