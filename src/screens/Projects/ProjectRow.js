import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Menu } from '../../components/common/Menu';
import { useStyles } from '../../hooks/useStyles';
import { ProjectOverview } from './ProjectOverview';
import { SwipeRow } from './SwipeRow';

function buildActions(project, commands) {
  return [
    {
      label: 'Rename',
      icon: Pencil,
      variant: 'neutral',
      onPress: () => commands.requestRename(project),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      variant: 'tinted',
      onPress: () => commands.createDuplicate(project),
    },
    {
      label: 'Delete',
      icon: Trash,
      variant: 'destructive',
      isDestructive: true,
      onPress: () => commands.requestDelete(project),
    },
  ];
}

/** A project's card. A swipe and the menu offer the same `commands` of `useProjectCommands`. */
export const ProjectRow = memo(function ProjectRowContent({
  project,
  commands,
  isSwiped,
  setSwipedId,
  ...overviewProps
}) {
  const styles = useStyles(buildStyles);
  const menuAnchorRef = useRef(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = buildActions(project, commands);
  const menuLabel = `Actions for ${project.title}`;

  function handlePress() {
    // The release that ends a swipe can also arrive as a press.
    if (!isSwiped) {
      setSwipedId(null);
      commands.openProject(project);
    }
  }

  return (
    <Card isFlush style={styles.card}>
      <SwipeRow
        actions={actions}
        isSwiped={isSwiped}
        onSwipeStart={() => setSwipedId(project.id)}
        onClose={() => setSwipedId(id => (id === project.id ? null : id))}
      >
        <View style={styles.content}>
          <ProjectOverview
            project={project}
            onPress={handlePress}
            {...overviewProps}
          />
          <IconButton
            ref={menuAnchorRef}
            label={menuLabel}
            icon={Ellipsis}
            variant="plain"
            aria-expanded={isMenuOpen}
            onPress={() => setIsMenuOpen(!isSwiped)}
          />
        </View>
      </SwipeRow>
      {isMenuOpen && (
        <Menu
          label={menuLabel}
          anchorRef={menuAnchorRef}
          items={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
});

function buildStyles(palette) {
  return StyleSheet.create({
    card: { marginTop: 12 },
    content: {
      alignItems: 'center',
      backgroundColor: palette.card,
      flexDirection: 'row',
      paddingRight: 8,
    },
  });
}
