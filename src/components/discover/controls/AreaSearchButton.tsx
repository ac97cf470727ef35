import type { ReactNode } from 'react';
import type { Frame } from '@/domain/map/frame';
import {
  dropSearch,
  searchArea,
  useAreaSearch,
  useRestSeconds,
} from '@/hooks/discover/area-search';
import { tick } from '@/lib/device/haptics';
import { dispatch } from '@/store/map-session';
import { Touchable } from '../../ui/Button';
import { useCancelPress } from '../../ui/CancelButton';
import { useDepth } from '../../ui/depth';
import { Icon, type IconName } from '../../ui/Icon';
import { StyledText } from '../../ui/StyledText';

interface Offer {
  label: string;
  icon: IconName;
  act?: () => void;
  isUrged?: boolean;
  /** It is seldom needed, so only its icon covers the map. */
  isSmall?: boolean;
}

/** Without a frame it offers no new search, and shows only one that is running or resting. */
export function AreaSearchButton({
  frame,
  isUpToDate,
}: {
  frame: Frame | null;
  isUpToDate?: boolean;
}): ReactNode {
  const isSearching = useAreaSearch(({ running }) => running !== null);
  const restSeconds = useRestSeconds();
  const cancelSearch = useCancelPress(dropSearch, isSearching);
  const floating = useDepth('floating');

  function offer(): Offer | null {
    if (isSearching) return { label: 'Cancel search', icon: 'x', act: cancelSearch };
    if (restSeconds > 0) return { label: `Search again in ${restSeconds} s`, icon: 'clock' };
    if (!frame) return null;
    const { isTooWide, box, kind } = frame;
    if (isTooWide) {
      const act = (): void => dispatch({ type: 'zoomedIn' });
      return { label: 'Zoom in to search', icon: 'zoom-in', act };
    }
    const act = (): void => void searchArea(box, { kind, refresh: isUpToDate });
    if (isUpToDate) return { label: 'Refresh', icon: 'refresh-cw', act, isSmall: true };
    return { label: 'Search this area', icon: 'download', act, isUrged: true };
  }

  const { label, icon, act, isUrged, isSmall } = offer() ?? {};
  if (!label || !icon) return null;
  const tone = isUrged ? 'onAction' : 'ink';
  return (
    <Touchable
      name={label}
      aria-disabled={!act}
      onPress={() => {
        tick();
        act?.();
      }}
      className={`max-w-full flex-row items-center gap-2 rounded-[22px] ${isSmall ? 'px-3.5' : 'px-4'} ${isUrged ? 'bg-action' : 'bg-card'}`}
      style={floating}
    >
      <Icon name={icon} tone={tone} size={16} />
      {!isSmall && (
        <StyledText as="label" tone={tone} className="shrink" maxFontSizeMultiplier={1.3}>
          {label}
        </StyledText>
      )}
    </Touchable>
  );
}
