import Anchor from 'lucide-react-native/icons/anchor';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';
import { PageSection } from '../../components/PageSection';
import { ModePicker } from '../../components/controls/ModePicker';
import { PositionControl } from '../../components/controls/PositionControl';
import { TempoStepper } from '../../components/controls/TempoStepper';
import { TonicPicker } from '../../components/controls/TonicPicker';
import { useSettings } from '../../context/SettingsContext';
import { SettingRow } from './SettingRow';

/** The settings with which a new project starts. */
export function DefaultsSection() {
  const { settings, updateSettings } = useSettings();
  return (
    <PageSection title="New projects">
      <SettingRow icon={Music} title="Mode">
        <ModePicker
          value={settings.defaultMode}
          onChange={defaultMode => updateSettings({ defaultMode })}
        />
      </SettingRow>
      <SettingRow icon={Anchor} title="Tonic" hasDivider>
        <TonicPicker
          mode={settings.defaultMode}
          value={settings.defaultTonic}
          onChange={defaultTonic => updateSettings({ defaultTonic })}
        />
      </SettingRow>
      <SettingRow icon={ArrowUpDown} title="Counter-line" hasDivider>
        <PositionControl
          value={settings.defaultPosition}
          onChange={defaultPosition => updateSettings({ defaultPosition })}
        />
      </SettingRow>
      <SettingRow icon={Timer} title="Tempo" hasDivider>
        <TempoStepper
          value={settings.defaultTempo}
          onChange={defaultTempo => updateSettings({ defaultTempo })}
        />
      </SettingRow>
    </PageSection>
  );
}
