import { StyleSheet, View } from 'react-native';
import { ContourThumbnail } from '../../components/ContourThumbnail';
import { Pill } from '../../components/common/Pill';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { getMelodyNotes } from '../../music/ficta';
import { getPitches } from '../../music/line';
import {
  formatEditTime,
  formatMelodySummary,
  getCounterPitches,
  getStatusPill,
} from './projectSummary';

const WIDE_THUMBNAIL = { width: 230, height: 64 };
const NARROW_THUMBNAIL = { width: 96, height: 64 };

/** The pressable part of a project's row: thumbnail, title, details and status. */
export function ProjectOverview({
  project,
  now,
  isUnsaved,
  isNarrow,
  onPress,
}) {
  const summary = formatMelodySummary(project);
  const editTime = formatEditTime(project.updatedAt, now);
  const statusPill = getStatusPill(project, isUnsaved);
  const label = [project.title, summary, editTime, statusPill?.label]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.overview}>
      <ContourThumbnail
        melodyPitches={getPitches(getMelodyNotes(project))}
        counterPitches={getCounterPitches(project)}
        {...(isNarrow ? NARROW_THUMBNAIL : WIDE_THUMBNAIL)}
      />
      <View style={isNarrow ? styles.narrowBody : styles.wideBody}>
        <View style={isNarrow ? styles.narrowText : styles.wideText}>
          <ThemedText
            variant="subheader"
            numberOfLines={2}
            style={styles.title}
          >
            {project.title}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {[summary, editTime].join(isNarrow ? '\n' : ' · ')}
          </ThemedText>
        </View>
        {statusPill && <Pill {...statusPill} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overview: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 14,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 12,
  },
  wideBody: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 12 },
  narrowBody: { alignItems: 'flex-start', flex: 1, gap: 6 },
  wideText: { flex: 1, gap: 2 },
  narrowText: { alignSelf: 'stretch', gap: 2 },
  title: { textAlign: 'left' },
});
