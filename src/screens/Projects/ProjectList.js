import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePageLayout } from '../../hooks/usePageLayout';
import { ListHeading } from './ListHeading';
import { LoadingRows } from './LoadingRows';
import { MessageCard } from './MessageCard';
import { ProjectDialog } from './ProjectDialog';
import { ProjectRow } from './ProjectRow';
import { SearchField } from './SearchField';
import { StorageNotices } from './StorageNotices';
import { searchProjects } from './searchProjects';
import { useCurrentTime } from './useCurrentTime';
import { useProjectCommands } from './useProjectCommands';

const MAX_LIST_WIDTH = 860;
const SINGLE_ROW_HEADING_MIN_WIDTH = 680;
const SEARCH_MIN_PROJECT_COUNT = 8;

/** Rows are mounted for the visible screen and one screen on either side. */
const RENDER_WINDOW_SIZE = 3;

/** The heading, notices, search field and rows. `startHandlers` go to `ListHeading`. */
export function ProjectList({ list, ...startHandlers }) {
  const { projects, loadStatus, unsavedIds } = list;
  const { isNarrow, contentWidth, contentStyle } =
    usePageLayout(MAX_LIST_WIDTH);
  const { commands, dialog } = useProjectCommands();
  const now = useCurrentTime();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [swipedId, setSwipedId] = useState(null);
  const matchingProjects = useMemo(
    () => searchProjects(projects, query),
    [projects, query],
  );

  // An edited or duplicated project moves to the top, so the list follows it.
  const lastEditTimestamp = projects[0]?.updatedAt;
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0 });
  }, [lastEditTimestamp]);

  const header = (
    <View style={styles.header}>
      <ListHeading
        projectCount={projects.length}
        isSingleRow={contentWidth >= SINGLE_ROW_HEADING_MIN_WIDTH}
        {...startHandlers}
      />
      <StorageNotices list={list} />
      {(projects.length >= SEARCH_MIN_PROJECT_COUNT || query !== '') && (
        <SearchField value={query} onChange={setQuery} />
      )}
      {loadStatus === 'loading' && <LoadingRows />}
      {query !== '' && matchingProjects.length === 0 && (
        <MessageCard
          icon={SearchX}
          title="No melodies match"
          message="Try another word from the title, or a mode such as “dorian”."
        />
      )}
    </View>
  );

  const renderRow = ({ item: project }) => (
    <ProjectRow
      project={project}
      commands={commands}
      now={now}
      isNarrow={isNarrow}
      isUnsaved={unsavedIds.includes(project.id)}
      isSwiped={project.id === swipedId}
      setSwipedId={setSwipedId}
    />
  );

  return (
    <>
      <FlatList
        ref={listRef}
        testID="project-list"
        data={matchingProjects}
        renderItem={renderRow}
        ListHeaderComponent={header}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedId(null)}
        contentContainerStyle={contentStyle}
      />
      {dialog && <ProjectDialog {...dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
