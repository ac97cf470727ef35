import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { CellRange } from '@/domain/geo/grid';
import { isOld } from '@/domain/map/fix';
import { isFollowing } from '@/domain/map/session';
import {
  dismissFailure,
  searchArea,
  useFailureAt,
  useRestSeconds,
} from '@/hooks/discover/area-search';
import { readAgain, useReadFailure } from '@/hooks/discover/use-read-failure';
import { useNow } from '@/hooks/use-clock';
import { explain } from '@/lib/problems';
import { useIsOffline } from '@/store/connectivity';
import { useMapSession } from '@/store/map-session';
import { Button, Touchable } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { StyledText } from '../../ui/StyledText';

interface NoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
  isBad?: boolean;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** One line. With a detail, a press opens that and the notice's buttons. */
function Notice({ icon, title, detail, isBad, onDismiss, children }: NoticeProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail ?? ''}`);
  }, [title, detail]);
  const line = (
    <View className="flex-row items-center gap-2 px-2 py-0.5">
      <Icon name={icon} size={16} tone={isBad ? 'danger' : 'accent'} />
      <StyledText
        as="label"
        tone={isBad ? 'danger' : 'ink'}
        className="flex-1"
        numberOfLines={detail && !isOpen ? 1 : undefined}
      >
        {title}
      </StyledText>
      {detail && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />}
    </View>
  );
  return (
    <View role="alert" className="mx-3 mb-1 rounded-button bg-quiet">
      {detail ? (
        <Touchable
          name={title}
          aria-expanded={isOpen}
          className="justify-center"
          onPress={() => setIsOpen(!isOpen)}
        >
          {line}
        </Touchable>
      ) : (
        line
      )}
      {isOpen && (
        <View className="flex-row flex-wrap gap-x-2 px-2">
          <StyledText as="small" className="w-full">
            {detail}
          </StyledText>
          {children}
          {onDismiss && (
            <Button label="Dismiss" kind="plain" className="-ml-2" onPress={onDismiss} />
          )}
        </View>
      )}
    </View>
  );
}

/** They sit in the head of the sheet, so no height of it hides them and they cover no peak. */
export function Notices({ box }: { box: CellRange }): ReactNode {
  const failure = useFailureAt(box);
  const unread = useReadFailure();
  const isResting = useRestSeconds() > 0;
  const now = useNow();
  const isLocating = useMapSession(
    (session) => isFollowing(session) && (!session.fix || isOld(session.fix, now)),
  );
  return (
    <>
      {useIsOffline() && <Notice icon="wifi-off" title="Offline – showing saved summits" />}
      {isLocating && <Notice icon="crosshair" title="Finding your position…" />}
      {unread && (
        <Notice
          isBad
          icon="alert-circle"
          title="Saved data could not be read"
          detail={explain(unread)}
        >
          <Button label="Try again" kind="plain" className="-ml-2" onPress={readAgain} />
        </Notice>
      )}
      {failure && (
        <Notice
          isBad
          icon="alert-circle"
          title="Couldn't load summits, try again"
          detail={failure.cause}
          onDismiss={dismissFailure}
        >
          {failure.toAccept && (
            <Button
              label="Load it anyway"
              kind="plain"
              className="-ml-2"
              disabled={isResting}
              onPress={() => searchArea(failure.box, { ...failure.toAccept })}
            />
          )}
          {failure.offersWide && (
            <Button
              label="Load peaks and named trails only"
              kind="plain"
              className="-ml-2"
              disabled={isResting}
              onPress={() => searchArea(failure.box, { kind: 'wide' })}
            />
          )}
        </Notice>
      )}
    </>
  );
}
