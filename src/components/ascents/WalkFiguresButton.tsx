import type { ReactNode } from 'react';
import type { AscentDraft } from '@/domain/journal/ascent-form';
import { distanceUnit, heightUnit } from '@/domain/quantities/units';
import { useWalkingDay } from '@/store/followed-walk';
import { Button } from '../ui/Button';

interface WalkFiguresButtonProps {
  draft: AscentDraft;
  change: (update: (last: AscentDraft) => AscentDraft) => void;
}

/** Offers the distance and climb of the way that was followed to the draft's summit. */
export function WalkFiguresButton({ draft, change }: WalkFiguresButtonProps): ReactNode {
  const outing = useWalkingDay(({ outings }) =>
    outings.find(({ peakKey }) => peakKey === draft.summit?.key),
  );
  if (!outing) return null;
  const [distance, height] = [distanceUnit[draft.units], heightUnit[draft.units]];
  const distanceM = (outing.distanceM * distance.perMetre).toFixed(1);
  const gainM =
    outing.gainM === null ? null : String(10 * Math.round((outing.gainM * height.perMetre) / 10));
  const figures = `${distanceM} ${distance.symbol}${gainM ? ` and ${gainM} ${height.symbol} up` : ''}`;
  return (
    <Button
      label={`Use your way: ${figures}, there and back`}
      onPress={() =>
        change((last) => ({
          ...last,
          text: { ...last.text, distanceM, gainM: gainM ?? last.text.gainM },
        }))
      }
    />
  );
}
