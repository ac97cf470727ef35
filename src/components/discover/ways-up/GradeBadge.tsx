import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hardestOf } from '@/domain/trails/ways-up/grades';
import type { WayUpOutline } from '@/domain/trails/ways-up/way-up';
import { gradeOfWay } from '@/domain/trails/ways-up/words';
import { useScheme } from '@/hooks/use-palette';
import { gradeColour } from '@/theme/trail-lines';
import { StyledText } from '../../ui/StyledText';

/** A way's hardest grade, beside the colour that the map draws it in. */
export function GradeBadge({ way }: { way: WayUpOutline }): ReactNode {
  const backgroundColor = gradeColour(hardestOf(way), useScheme());
  return (
    <View className="flex-row items-center gap-1.5 rounded-full bg-quiet px-2 py-0.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor }} />
      <StyledText as="smallFigure">{gradeOfWay(way)}</StyledText>
    </View>
  );
}
