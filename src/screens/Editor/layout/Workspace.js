import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useStyles } from '../../../hooks/useStyles';
import { EntryRow } from '../entry/EntryRow';
import { NoteKeyRow } from '../entry/NoteKeyRow';
import { GridPane } from './GridPane';
import { NotationCard } from './NotationCard';
import { useColumnScroll } from './useColumnScroll';

const CARD_BORDERS_WIDTH = 2;

/** The height, beyond the notation's, that a usable grid, the field and the note keys need. */
const TYPING_WITH_GRID_HEIGHT = 280;

/** Which panes show. When the keyboard leaves too little room, the notation stays and the grid goes. */
function getVisiblePanes({ layout, selectedPane, isTyping, height }) {
  const isHeightInsufficient =
    isTyping &&
    height > 0 &&
    height < layout.notationHeight + TYPING_WITH_GRID_HEIGHT;
  const hasGrid =
    !isHeightInsufficient && (!layout.hasPaneSwitch || selectedPane === 'grid');
  return { hasGrid, hasNotation: !hasGrid || !layout.hasPaneSwitch };
}

/** The grid, the note field and the notation, and the note keys while the user types. */
export function Workspace({ model, layout, selectedPane }) {
  const styles = useStyles(buildStyles);
  const [size, handleLayout] = useMeasuredSize();
  const { notationHeight } = layout;
  const { columns, xAxis } = useColumnScroll({
    model,
    width: size.width - CARD_BORDERS_WIDTH,
    notationHeight,
  });
  const { hasGrid, hasNotation } = getVisiblePanes({
    layout,
    selectedPane,
    isTyping: model.isTyping,
    height: size.height,
  });
  const hasField = layout.arrangement !== 'sideBar';
  const paneProps = {
    model,
    columns,
    xAxis,
  };

  return (
    <View
      aria-busy={model.editor.isSolving}
      onLayout={handleLayout}
      style={[styles.fill, { gap: layout.gap }]}
    >
      {(hasGrid || hasField) && (
        <Card isFlush style={hasGrid && styles.fill}>
          {hasGrid && <GridPane {...paneProps} />}
          {hasGrid && hasField && <View style={styles.divider} />}
          {hasField && <EntryRow model={model} isNarrow={layout.isNarrow} />}
        </Card>
      )}
      {hasNotation && (
        <NotationCard
          {...paneProps}
          maxScoreHeight={notationHeight}
          style={hasGrid ? { height: notationHeight } : styles.fill}
        />
      )}
      {model.isTyping && <NoteKeyRow model={model} />}
    </View>
  );
}

function buildStyles(palette) {
  return StyleSheet.create({
    fill: { flex: 1 },
    divider: { backgroundColor: palette.border, height: 1 },
  });
}
