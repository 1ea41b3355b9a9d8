import ShareIcon from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { usePalette } from '../../../context/AppearanceContext';

/** A `ListRow` that starts an export. A spinner replaces `trailingIcon` while `isBusy`. */
export function ExportRow({
  trailingIcon: TrailingIcon = ShareIcon,
  isBusy = false,
  ...rowProps
}) {
  const palette = usePalette();
  return (
    <ListRow hasDivider aria-busy={isBusy} {...rowProps}>
      {isBusy ? (
        <ActivityIndicator aria-label="Exporting" color={palette.text} />
      ) : (
        <TrailingIcon size={20} color={palette.secondaryText} />
      )}
    </ListRow>
  );
}
