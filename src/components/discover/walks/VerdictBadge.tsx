import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Verdict } from '@/domain/walks/verdict';
import { badgeOf } from '@/domain/walks/words';
import { useScheme } from '@/hooks/use-palette';
import { difficultyColours } from '@/theme/difficulty';
import { Icon } from '../../ui/Icon';
import { StyledText } from '../../ui/StyledText';

/** The worst thing on a walk, beside the colour that the map draws it in. */
export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactNode {
  const backgroundColor = difficultyColours[useScheme()][verdict.difficulty];
  return (
    <View className="max-w-full flex-row items-center gap-1.5 self-start rounded-full bg-quiet px-2 py-0.5">
      {verdict.alert ? (
        <Icon name="alert-triangle" tone="danger" size={14} />
      ) : (
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor }} />
      )}
      <StyledText as="label" tone={verdict.alert ? 'danger' : 'ink'} className="shrink">
        {badgeOf(verdict)}
      </StyledText>
    </View>
  );
}
