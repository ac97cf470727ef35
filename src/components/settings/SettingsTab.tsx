import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { useIsHealthOn, useSwitchHealth } from '@/hooks/use-health';
import { useUnits } from '@/hooks/use-units';
import { changeSettings } from '@/store/settings';
import { palettes } from '@/theme/tokens';
import { OSM_COPYRIGHT } from '../map/Credits';
import { SavedAreasPanel } from '../offline/SavedAreasPanel';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Choices';
import { Page, Scroll } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { StyledText } from '../ui/StyledText';
import { BackupPanel } from './BackupPanel';
import { DeleteAllPanel } from './DeleteAllPanel';
import { StoragePanel } from './StoragePanel';

function HealthPanel(): ReactNode {
  const { edge, action } = usePalette();
  const { card } = palettes.light;
  const switching = useSwitchHealth();
  const isOn = useIsHealthOn();
  return (
    <Panel>
      <View className="min-h-11 flex-row items-center gap-3">
        <StyledText as="heading" className="flex-1">
          Health connection
        </StyledText>
        <Switch
          aria-label="Health connection"
          hitSlop={12}
          value={switching.isRunning ? !isOn : isOn}
          onValueChange={switching.run}
          trackColor={{ false: edge, true: action }}
          ios_backgroundColor={edge}
          thumbColor={card}
          // A browser's switch has a thumb colour of its own when on.
          {...{ activeThumbColor: card }}
        />
      </View>
      <StyledText as="small" tone="muted">
        Link hiking and walking workouts to your ascents. The app only reads, and keeps a copy of
        just the workouts that you link.
      </StyledText>
    </Panel>
  );
}

export function SettingsTab(): ReactNode {
  return (
    <Page kind="tab" title="Settings">
      <Scroll>
        <Panel className="flex-row flex-wrap items-center justify-between">
          <StyledText as="heading">Units</StyledText>
          <Chips
            name="Units"
            options={[
              ['metric', 'Metric'],
              ['imperial', 'Imperial'],
            ]}
            value={useUnits()}
            onChange={(units) => changeSettings({ units })}
          />
        </Panel>
        <HealthPanel />
        <BackupPanel />
        <SavedAreasPanel />
        <StoragePanel />
        <Panel>
          <StyledText as="heading">Privacy</StyledText>
          <StyledText>
            Everything you record stays on this device. There is no account, advertising or
            analytics.
          </StyledText>
          <StyledText as="small" tone="muted">
            Overpass sees the box that you search. Mapbox sees which map tiles are asked for, and a
            billing ping. There is no cloud copy, so losing the phone or removing the app loses all
            that is not in a backup.
          </StyledText>
        </Panel>
        <DeleteAllPanel />
        <Panel>
          <StyledText as="heading">Credits</StyledText>
          <StyledText as="small" tone="muted">
            Peaks and trails © OpenStreetMap contributors, under the ODbL. Base map and terrain ©
            Mapbox. Set in Fraunces and IBM Plex Mono, under the SIL Open Font License.
          </StyledText>
          <Button
            label="OpenStreetMap’s licence"
            role="link"
            icon="external-link"
            onPress={() => openURL(OSM_COPYRIGHT)}
          />
        </Panel>
      </Scroll>
    </Page>
  );
}
