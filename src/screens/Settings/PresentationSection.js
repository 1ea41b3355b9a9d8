import Music2 from 'lucide-react-native/icons/music-2';
import Piano from 'lucide-react-native/icons/piano';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { PageSection } from '../../components/PageSection';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SOUND_LABELS } from '../../constants/soundLabels';
import { useSettings } from '../../context/SettingsContext';
import { useSoundPreview } from '../../hooks/useSoundPreview';
import { SettingRow } from './SettingRow';

const SOUND_OPTIONS = Object.entries(SOUND_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const NOTATION_VALUE_OPTIONS = [
  { value: 'whole', label: 'Whole' },
  { value: 'half', label: 'Half' },
];
const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

/** The settings that change how every project sounds and looks. */
export function PresentationSection() {
  const { settings, updateSettings } = useSettings();
  const previewSound = useSoundPreview();

  function handleSoundChange(sound) {
    updateSettings({ sound });
    previewSound(sound);
  }

  return (
    <PageSection title="Sound and display">
      <SettingRow icon={Piano} title="Playback sound">
        <SegmentedControl
          label="Playback sound"
          options={SOUND_OPTIONS}
          value={settings.sound}
          onChange={handleSoundChange}
        />
      </SettingRow>
      <SettingRow
        icon={Music2}
        title="Note value"
        description="In notation, playback and exports"
        hasDivider
      >
        <SegmentedControl
          label="Note value"
          options={NOTATION_VALUE_OPTIONS}
          value={settings.notationValue}
          onChange={notationValue => updateSettings({ notationValue })}
        />
      </SettingRow>
      <SettingRow icon={SunMoon} title="Appearance" hasDivider>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={appearance => updateSettings({ appearance })}
        />
      </SettingRow>
    </PageSection>
  );
}
