import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAscent } from '@/hooks/journal/use-ascents';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Loaded } from '../ui/Loaded';
import { Page, Scroll } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { WorkoutFacts, WorkoutRoute } from './WorkoutParts';

export function WorkoutPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page kind="detail" title="Workout">
      <Loaded query={useAscent(id)} shape="page">
        {({ ascent: { workout } }) =>
          workout ? (
            <>
              {/* Outside the scroll view, which would take the map's drags. */}
              <View className="px-4 pb-4">
                <WorkoutRoute workout={workout} height={260} />
              </View>
              <Scroll>
                <Panel>
                  <WorkoutFacts workout={workout} />
                </Panel>
              </Scroll>
            </>
          ) : (
            <EmptyMessage title="This ascent has no linked workout" />
          )
        }
      </Loaded>
    </Page>
  );
}
