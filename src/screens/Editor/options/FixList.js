import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Minus from 'lucide-react-native/icons/minus';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import PinOff from 'lucide-react-native/icons/pin-off';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { usePalette } from '../../../context/AppearanceContext';
import { describeFix } from '../../../explain/describeFix';
import { QueryStatus } from '../panels/QueryStatus';
import { useFixes } from '../state/useFixes';

const FIX_ICONS = {
  changeKey: KeyRound,
  switchPosition: ArrowUpDown,
  toggleFicta: Hash,
  dropRepeatedFinal: Minus,
  addNote: Plus,
  moveNote: MoveVertical,
  addEnding: ListPlus,
  replaceEnding: Replace,
  releasePins: PinOff,
};

/** Finds and lists the verified fixes for a melody with no solution. A tap applies one. */
export function FixList({ editor }) {
  const palette = usePalette();
  const query = useFixes(editor);
  return (
    <View>
      <QueryStatus query={query} pendingLabel="Looking for fixes…" />
      {query.value?.length === 0 && (
        <Notice
          tone="neutral"
          message="No single change fixes this. Try smaller leaps in the highlighted notes."
        />
      )}
      {query.value?.map((fix, index) => {
        const { title, detail } = describeFix(editor.project, fix);
        return (
          <ListRow
            key={fix.fixType}
            testID="fix"
            icon={FIX_ICONS[fix.fixType]}
            title={title}
            description={detail}
            hasDivider={index > 0}
            onPress={() =>
              editor.dispatchEdit({ type: 'applyFix', fields: fix.changes })
            }
            style={styles.row}
          >
            <ChevronRight size={16} color={palette.secondaryText} />
          </ListRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, minHeight: 52, paddingVertical: 6 },
});
