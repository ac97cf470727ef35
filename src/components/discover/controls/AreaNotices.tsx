import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { formatAge } from '@/domain/quantities/format';
import type { AreaStatus } from '@/hooks/discover/use-area-status';
import { useStorageError } from '@/hooks/discover/use-cache-window';
import { demo } from '@/lib/demo/demo';
import { explain } from '@/lib/problems';
import { IconButton } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { StyledText } from '../../ui/StyledText';

interface NoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
  isBad?: boolean;
  onDismiss?: () => void;
}

function Notice({ icon, title, detail, isBad, onDismiss }: NoticeProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail ?? ''}`);
  }, [title, detail]);
  return (
    <View
      role="alert"
      className={`max-w-full flex-row items-center gap-2 rounded-card border border-edge bg-card pl-3 shadow-md ${onDismiss ? '' : 'pr-3'}`}
    >
      <Icon name={icon} size={16} tone={isBad ? 'danger' : 'accent'} />
      <View className="shrink py-2">
        <StyledText as="label" tone={isBad ? 'danger' : 'ink'}>
          {title}
        </StyledText>
        {detail && <StyledText as="small">{detail}</StyledText>}
      </View>
      {onDismiss && <IconButton name="Dismiss" icon="x" onPress={onDismiss} />}
    </View>
  );
}

export function AreaNotices({ status }: { status: AreaStatus }): ReactNode {
  const storageError = useStorageError();
  return (
    <>
      {status.isOffline && <Notice icon="wifi-off" title="Offline – showing saved summits" />}
      {status.failureCause && (
        <Notice
          isBad
          icon="alert-circle"
          title="Couldn't load summits, try again"
          detail={status.failureCause}
          onDismiss={status.dismiss}
        />
      )}
      {status.alreadySearchedAt !== null && (
        <Notice
          icon="check"
          title="Already on your phone"
          detail={`You loaded this area ${formatAge(status.alreadySearchedAt, status.now)}.`}
          onDismiss={status.dismiss}
        />
      )}
      {storageError && (
        <Notice
          isBad
          icon="alert-circle"
          title="Saved data is missing here"
          detail={explain(storageError)}
        />
      )}
      {demo && (
        <View className="pointer-events-none rounded bg-ink px-1.5 py-0.5">
          <StyledText as="credit" tone="ground">
            {demo.label}
          </StyledText>
        </View>
      )}
    </>
  );
}
