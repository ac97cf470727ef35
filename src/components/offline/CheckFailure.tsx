import type { ReactNode } from 'react';
import { recheckSavedAreas } from '@/hooks/offline/download';
import { explain } from '@/lib/problems';
import { Button } from '../ui/Button';
import { Remark } from './Remark';

export function CheckFailure({ error }: { error: Error }): ReactNode {
  return (
    <>
      <Remark kind="failure">{`The saved areas could not be checked. ${explain(error)}`}</Remark>
      <Button label="Check again" onPress={recheckSavedAreas} />
    </>
  );
}
