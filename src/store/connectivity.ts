import { create } from 'zustand';
import {
  nextTileHealth,
  TILES_FINE,
  type TileHealth,
  type TileNews,
} from '@/domain/map/tile-health';

interface Connectivity {
  disconnected: boolean;
  tiles: TileHealth;
}

export const useConnectivity = create<Connectivity>(() => ({
  disconnected: false,
  tiles: TILES_FINE,
}));

export const useIsOffline = (): boolean =>
  useConnectivity(({ disconnected, tiles }) => disconnected || tiles.failing);

/** A new connection gets a clean slate; if it is useless too, tiles will fail again. */
export const reportDisconnected = (disconnected: boolean): void =>
  useConnectivity.setState((state) => ({
    disconnected,
    tiles: state.disconnected && !disconnected ? TILES_FINE : state.tiles,
  }));

export const reportTile = (news: TileNews): void =>
  useConnectivity.setState(({ tiles }) => ({ tiles: nextTileHealth(tiles, news, Date.now()) }));
