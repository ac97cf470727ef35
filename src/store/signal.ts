import { create } from 'zustand';
import { afterTileFailure, TILES_FINE, type TileSignal } from '@/domain/tile-signal';

interface Signal {
  disconnected: boolean;
  tiles: TileSignal;
}

export const useSignal = create<Signal>(() => ({ disconnected: false, tiles: TILES_FINE }));

/** A new connection gets a clean slate; if it is useless too, tiles will fail again. */
export const reportDisconnected = (disconnected: boolean): void =>
  useSignal.setState((state) => ({
    disconnected,
    tiles: state.disconnected && !disconnected ? TILES_FINE : state.tiles,
  }));

export const reportTile = (loaded: boolean): void =>
  useSignal.setState(({ tiles }) => ({
    tiles: loaded ? TILES_FINE : afterTileFailure(tiles, Date.now()),
  }));
