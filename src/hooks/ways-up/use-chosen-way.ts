import type { FeatureCollection } from 'geojson';
import { useEffect, useMemo } from 'react';
import { isOld, isRough, type Fix } from '@/domain/map/fix';
import { wayUpFeatures } from '@/domain/trails/ways-up/features';
import { progressAlong, type Profile, type Progress } from '@/domain/trails/ways-up/profile';
import type { WayUp } from '@/domain/trails/ways-up/way-up';
import { pick } from '@/store/map-session';
import { closeWay, loadChosenWay, useWaysDrawn, type ChosenWay } from '@/store/way-up';
import { useAction } from '../use-action';
import { useNow } from '../use-clock';
import { showWays } from './use-ways-up';

/** The map's `wayUp` source, which begins with the way that was drawn when the app last ended. */
export function useWayUpSource(): FeatureCollection {
  useEffect(() => void loadChosenWay(), []);
  const { chosen, offered } = useWaysDrawn();
  return useMemo(() => wayUpFeatures(offered, chosen?.way ?? null), [offered, chosen]);
}

/** Null unless a fresh, exact fix puts the user on the way. */
export function useProgress(way: WayUp, profile: Profile | null, fix: Fix | null): Progress | null {
  const now = useNow();
  const place = fix && !isOld(fix, now) && !isRough(fix) ? fix : null;
  return useMemo(() => place && progressAlong(way.line, profile, place), [way, profile, place]);
}

export function useCloseWay(): () => void {
  const { run } = useAction('This way may come back when the app starts', closeWay);
  return () => run();
}

/** The card looks the peak up afresh, so the copy need not know whether it is saved. */
export function openChosenWay({ peak, way }: ChosenWay): void {
  const unsaved = { summitId: null, isFavourite: false, ascentCount: 0 };
  pick({ kind: 'peak', peak: { ...peak, ...unsaved } }, 'elsewhere');
  showWays([way]);
}
