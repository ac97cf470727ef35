import type { ReactNode } from 'react';
import { zoomToSearch, type MapView } from '@/domain/map/camera';
import type { AreaStatus } from '@/hooks/discover/use-area-status';
import { tick } from '@/lib/device/haptics';
import { moveCamera, takeMap } from '@/store/viewport';
import { Touchable } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { StyledText } from '../../ui/StyledText';

interface Offer {
  label: string;
  icon: IconName;
  act?: () => void;
  isUrged?: boolean;
}

function offerFor(status: AreaStatus, view: MapView): Offer {
  if (status.isSearching) return { label: 'Cancel search', icon: 'x', act: status.cancel };
  if (status.restSeconds > 0) {
    return { label: `Search again in ${status.restSeconds} s`, icon: 'clock' };
  }
  if (status.isTooWide) {
    const zoomIn = (): void => {
      takeMap();
      moveCamera({ zoom: zoomToSearch(view) });
    };
    return { label: 'Zoom in to search', icon: 'zoom-in', act: zoomIn };
  }
  const isUrged = status.coverage?.toFetch !== null;
  return {
    label: 'Search this area',
    icon: isUrged ? 'download' : 'check',
    act: status.search,
    isUrged,
  };
}

export function AreaSearchButton({
  status,
  view,
}: {
  status: AreaStatus;
  view: MapView;
}): ReactNode {
  const { label, icon, act, isUrged } = offerFor(status, view);
  const tone = isUrged ? 'onAction' : 'ink';
  return (
    <Touchable
      name={label}
      aria-disabled={!act}
      onPress={() => {
        tick();
        act?.();
      }}
      className={`max-w-full flex-row items-center gap-2 rounded-[22px] border px-4 shadow-md ${isUrged ? 'border-action bg-action' : 'border-edge bg-card'}`}
    >
      <Icon name={icon} tone={tone} size={16} />
      <StyledText as="label" tone={tone} className="shrink">
        {label}
      </StyledText>
    </Touchable>
  );
}
