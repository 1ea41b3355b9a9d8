import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Page } from '../../components/Page';
import { useImport } from '../../context/ImportContext';
import { useProjectActions } from '../../context/ProjectsContext';
import { useSettings } from '../../context/SettingsContext';
import { useProjectList } from '../../hooks/useProjectList';
import { createProject } from '../../project/createProject';
import { ClassicMelodySheet } from './ClassicMelodySheet';
import { EmptyState } from './EmptyState';
import { ProjectList } from './ProjectList';

/** The Projects tab: the saved projects and the ways to start another. */
export function ProjectsScreen() {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { saveProject } = useProjectActions();
  const { startImport } = useImport();
  const list = useProjectList();
  const [isClassicSheetOpen, setIsClassicSheetOpen] = useState(false);
  const isEmpty = list.loadStatus === 'loaded' && list.projects.length === 0;
  const Content = isEmpty ? EmptyState : ProjectList;

  function openClassicMelody(classicMelody) {
    const project = createProject(settings, classicMelody);
    saveProject(project);
    setIsClassicSheetOpen(false);
    navigation.navigate('Editor', { projectId: project.id });
  }

  return (
    <Page>
      <Content
        list={list}
        onNew={() => navigation.navigate('Editor')}
        onImport={() => startImport()}
        onChooseClassic={() => setIsClassicSheetOpen(true)}
      />
      {isClassicSheetOpen && (
        <ClassicMelodySheet
          onChoose={openClassicMelody}
          onClose={() => setIsClassicSheetOpen(false)}
        />
      )}
    </Page>
  );
}
