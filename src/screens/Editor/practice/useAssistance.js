import { useMemo, useState } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import {
  describeCorrection,
  describeHint,
} from '../../../explain/describeAssistance';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { spellLine } from '../../../music/ficta';
import { getPitches } from '../../../music/line';
import { useAnnouncement } from '../state/useAnnouncement';

async function findCorrection(solver, project, pitches) {
  const correction = await solver.correctLine(project, pitches);
  return correction?.option
    ? correction.changedSlotIndexes.map(index => ({
        index,
        pitch: correction.option.pitches[index],
      }))
    : [];
}

/** The requested hint or correction for the line identified by `lineKey`. */
export function useAssistance({ editor, pitches, lineKey }) {
  const { solver } = useDependencies();
  const { project, dispatchEdit } = editor;
  const { tonic, mode } = project;
  const [request, setRequest] = useState(null);
  if (request !== null && request.lineKey !== lineKey) {
    setRequest(null);
  }

  const assistanceKey = request && JSON.stringify(request);
  const query = useAsyncQuery(assistanceKey, () =>
    request.type === 'hint'
      ? solver.findHint(project, pitches, request.slotIndex)
      : findCorrection(solver, project, pitches),
  );
  const suggestions = useMemo(() => {
    const slots = query.value ?? [];
    return spellLine({ tonic, mode }, getPitches(slots)).map((note, index) => ({
      slotIndex: slots[index].index,
      note,
    }));
  }, [query.value, tonic, mode]);

  function describeSuggestions() {
    return request.type === 'hint'
      ? describeHint(suggestions)
      : describeCorrection(project, pitches, suggestions);
  }

  const notice = query.value && describeSuggestions();
  useAnnouncement(notice && `${notice.title}. ${notice.message}`);

  return {
    assistance: request && { type: request.type, query, notice },
    assistanceKey,
    suggestions,
    requestHint: slotIndex => setRequest({ type: 'hint', slotIndex, lineKey }),
    requestCorrection: () => setRequest({ type: 'correction', lineKey }),
    acceptCorrection: () =>
      dispatchEdit({ type: 'setPracticeNotes', slots: query.value }),
    dismissAssistance: () => setRequest(null),
  };
}
