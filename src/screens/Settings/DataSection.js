import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { PageSection } from '../../components/PageSection';
import { ListRow } from '../../components/common/ListRow';
import { usePalette } from '../../context/AppearanceContext';
import { DeleteAllRow } from './DeleteAllRow';

/** The privacy statements, the link to About, and Delete all projects. */
export function DataSection() {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <PageSection title="Your data">
      <ListRow
        icon={ShieldCheck}
        title="No data is collected"
        description="Your music leaves this device only when you export it."
      />
      <ListRow
        icon={CloudOff}
        title="Projects are not backed up"
        description="They are left out of cloud backups and transfers to a new device. Export a melody to keep a copy."
        hasDivider
      />
      <ListRow
        icon={ScrollText}
        title="About and licences"
        hasDivider
        onPress={() => navigation.navigate('About')}
      >
        <ChevronRight size={18} color={palette.secondaryText} />
      </ListRow>
      <DeleteAllRow />
    </PageSection>
  );
}
