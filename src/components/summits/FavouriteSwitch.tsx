import type { ReactNode } from 'react';
import type { Peak } from '@/domain/peaks/peaks';
import { useToggleFavourite } from '@/hooks/journal/use-summits';
import { Touchable } from '../ui/Button';
import { Star } from './Star';

export function FavouriteSwitch({ peak }: { peak: Peak }): ReactNode {
  const toggle = useToggleFavourite(peak);
  return (
    <Touchable
      name="Favourite"
      role="switch"
      aria-checked={peak.isFavourite}
      className="items-center justify-center"
      onPress={() => toggle.run()}
    >
      <Star size={26} isOn={peak.isFavourite} />
    </Touchable>
  );
}
