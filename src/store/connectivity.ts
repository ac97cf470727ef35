import { create } from 'zustand';
import { afterTileFailure, TILES_FINE, type TileHealth } from '@/domain/map/tile-health';

interface Connectivity {
  disconnected: boolean;
  tiles: TileHealth;
}

export const useConnectivity = create<Connectivity>(() => ({
  disconnected: false,
  tiles: TILES_FINE,
}));

/** A new connection gets a clean slate; if it is useless too, tiles will fail again. */
export const reportDisconnected = (disconnected: boolean): void =>
  useConnectivity.setState((state) => ({
    disconnected,
    tiles: state.disconnected && !disconnected ? TILES_FINE : state.tiles,
  }));

export const reportTile = (loaded: boolean): void =>
  useConnectivity.setState(({ tiles }) => ({
    tiles: loaded ? TILES_FINE : afterTileFailure(tiles, Date.now()),
  }));
